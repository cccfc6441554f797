import { useEffect, useState } from 'react';

import type {
  CameraAccess,
  QrCameraProps,
  QrScanner,
} from '../src/types/dependencies';
import { getElement } from './getElement';

/** Access is granted until "Deny camera" is pressed, and again when the screen reopens. */
function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('granted');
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
