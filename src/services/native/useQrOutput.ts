import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrCameraProps } from '../../types/dependencies';

// A new array on each render would recreate the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Decodes QR codes with ML Kit on Android. iOS resolves useQrOutput.ios.ts. */
export function useQrOutput({
  onScan,
  onError,
}: Pick<QrCameraProps, 'onScan' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
}
