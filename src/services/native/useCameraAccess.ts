import { useEffect, useState } from 'react';
import {
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import type { CameraAccess } from '../../types/dependencies';

export function useCameraAccess(): CameraAccess {
  const hasCamera = useCameraDevice('back') !== undefined;
  // useCameraPermission reads the status again when the app returns from Settings.
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  // On Android, canRequestPermission stays true after the first refusal.
  const [hasPrompted, setHasPrompted] = useState(false);
  const shouldPrompt = hasCamera && canRequestPermission && !hasPrompted;

  useEffect(() => {
    if (shouldPrompt) {
      const finishPrompt = () => setHasPrompted(true);
      requestPermission().then(finishPrompt, finishPrompt);
    }
  }, [shouldPrompt, requestPermission]);

  if (!hasCamera) {
    return 'unavailable';
  }
  if (hasPermission) {
    return 'granted';
  }
  return shouldPrompt ? 'pending' : 'denied';
}
