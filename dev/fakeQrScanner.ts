import { useEffect, useState } from 'react';

import type {
  CameraAccess,
  QrCameraProps,
  QrScanner,
} from '../src/types/dependencies';
import { getElement } from './getElement';

/** `/?camera=pending` shows the permission prompt's state, and `/?camera=unavailable` a phone without a camera. */
function getInitialAccess(): CameraAccess {
  const access = new URLSearchParams(window.parent.location.search).get(
    'camera',
  );
  return access === 'pending' || access === 'unavailable' ? access : 'granted';
}

/** "Deny camera" applies until the screen reopens. */
function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState(getInitialAccess);
  useEffect(() => {
    getElement('deny-camera').onclick = () => setAccess('denied');
  }, []);
  return access;
}

/** Shows a form that takes the QR code's text. */
function Camera({ isActive, onScan }: QrCameraProps) {
  useEffect(() => {
    const form = getElement<HTMLFormElement>('scanner');
    form.onsubmit = event => {
      event.preventDefault();
      onScan(String(new FormData(form).get('qrText')));
      form.reset();
    };
  }, [onScan]);

  useEffect(() => {
    const form = getElement('scanner');
    form.hidden = !isActive;
    return () => {
      form.hidden = true;
    };
  }, [isActive]);

  return null;
}

export const fakeQrScanner: QrScanner = { useCameraAccess, Camera };
