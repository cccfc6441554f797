import { act } from '@testing-library/react-native';

import type {
  CameraAccess,
  QrCameraProps,
  QrScanner,
} from '../src/types/dependencies';

export class FakeQrScanner implements QrScanner {
  /** The props of the camera's latest render. */
  cameraProps?: QrCameraProps;

  constructor(private readonly access: CameraAccess = 'granted') {}

  readonly useCameraAccess = () => this.access;

  readonly Camera = (props: QrCameraProps) => {
    this.cameraProps = props;
    return null;
  };

  /** Reports one camera frame for each of `qrTexts`, with no render in between. */
  async emitScans(...qrTexts: string[]) {
    await act(async () =>
      qrTexts.forEach(qrText => this.cameraProps?.onScan(qrText)),
    );
  }

  async emitError() {
    await act(async () =>
      this.cameraProps?.onError(new Error('The camera is in use.')),
    );
  }
}
