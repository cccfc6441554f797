import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { QrCameraProps } from '../../types/dependencies';
import { useQrOutput } from './useQrOutput';

export function QrCamera({
  isActive,
  isTorchOn,
  onScan,
  onError,
}: QrCameraProps) {
  const device = useCameraDevice('back');
  const qrOutput = useQrOutput({ onScan, onError });
  const [isRunning, setIsRunning] = useState(false);

  if (!device) {
    return null;
  }

  // On Android any torchMode, even 'off', calls onError unless the session runs and has a torch.
  const canSetTorch = isActive && isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[qrOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
