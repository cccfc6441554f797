import { act, render } from '@testing-library/react-native';

import { QrCamera } from '../QrCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  useCameraDevice: jest.fn(),
}));
jest.mock('../useQrOutput', () => ({ useQrOutput: () => 'qr-output' }));

const { Camera, useCameraDevice } = jest.requireMock(
  'react-native-vision-camera',
);

const props = {
  isActive: true,
  isTorchOn: false,
  onScan: jest.fn(),
  onError: jest.fn(),
};

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({ hasTorch: true });
});

it('connects the back camera to the QR output', () => {
  render(<QrCamera {...props} />);

  expect(useCameraDevice).toHaveBeenCalledWith('back');
  expect(getCameraProps()).toMatchObject({
    isActive: true,
    outputs: ['qr-output'],
    onError: props.onError,
  });
});

it('renders no camera without a device', () => {
  useCameraDevice.mockReturnValue(undefined);

  render(<QrCamera {...props} />);

  expect(Camera).not.toHaveBeenCalled();
});

it('sets no torch mode before the session starts', () => {
  render(<QrCamera {...props} isTorchOn />);

  expect(getCameraProps().torchMode).toBeUndefined();
});

it.each([
  { isTorchOn: true, torchMode: 'on' },
  { isTorchOn: false, torchMode: 'off' },
])(
  'turns the torch $torchMode in a running session',
  ({ isTorchOn, torchMode }) => {
    render(<QrCamera {...props} isTorchOn={isTorchOn} />);

    act(getCameraProps().onStarted);

    expect(getCameraProps().torchMode).toBe(torchMode);
  },
);

it('sets no torch mode on a device without a torch', () => {
  useCameraDevice.mockReturnValue({ hasTorch: false });
  render(<QrCamera {...props} isTorchOn />);

  act(getCameraProps().onStarted);

  expect(getCameraProps().torchMode).toBeUndefined();
});

it('stops the session without setting the torch mode', () => {
  const { rerender } = render(<QrCamera {...props} isTorchOn />);
  act(getCameraProps().onStarted);

  rerender(<QrCamera {...props} isActive={false} />);

  expect(getCameraProps()).toMatchObject({
    isActive: false,
    torchMode: undefined,
  });
});
