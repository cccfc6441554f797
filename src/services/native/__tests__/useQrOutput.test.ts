import { renderHook } from '@testing-library/react-native';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const { useObjectOutput } = jest.requireMock('react-native-vision-camera');
const { useBarcodeScannerOutput } = jest.requireMock(
  'react-native-vision-camera-barcode-scanner',
);

const onScan = jest.fn();
const onError = jest.fn();

// `modulePath` includes the extension because Jest resolves '../useQrOutput' to the iOS file.
function renderQrOutput(modulePath: string) {
  const { useQrOutput } = jest.requireActual(modulePath);
  renderHook(() => useQrOutput({ onScan, onError }));
}

afterEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getOptions = () => useBarcodeScannerOutput.mock.lastCall[0];

  beforeEach(() => renderQrOutput('../useQrOutput.ts'));

  it('scans only QR codes', () => {
    expect(getOptions().barcodeFormats).toEqual(['qr-code']);
  });

  it('reports the value of a scanned code', () => {
    getOptions().onBarcodeScanned([{ rawValue: 'request-id' }]);

    expect(onScan).toHaveBeenCalledWith('request-id');
  });

  it('ignores frames without a readable code', () => {
    getOptions().onBarcodeScanned([]);
    getOptions().onBarcodeScanned([{ rawValue: undefined }]);

    expect(onScan).not.toHaveBeenCalled();
  });

  it('reports decoder errors', () => {
    expect(getOptions().onError).toBe(onError);
  });
});

describe('on iOS', () => {
  const getOptions = () => useObjectOutput.mock.lastCall[0];

  beforeEach(() => renderQrOutput('../useQrOutput.ios.ts'));

  it('scans only QR codes', () => {
    expect(getOptions().types).toEqual(['qr']);
  });

  it('reports the value of a scanned code', () => {
    getOptions().onObjectsScanned([{ value: 'request-id' }]);

    expect(onScan).toHaveBeenCalledWith('request-id');
  });

  it('ignores frames without a readable code', () => {
    getOptions().onObjectsScanned([]);
    getOptions().onObjectsScanned([{ value: undefined }]);

    expect(onScan).not.toHaveBeenCalled();
  });
});
