import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { QrCameraProps } from '../../types/dependencies';

// A new array on each render would recreate the output.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Decodes QR codes with AVFoundation, which reports errors through the camera session. */
export function useQrOutput({
  onScan,
}: Pick<QrCameraProps, 'onScan' | 'onError'>): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: ([object]) => {
      if (object && isScannedCode(object) && object.value) {
        onScan(object.value);
      }
    },
  });
}
