import { act, renderHookAsync } from '@testing-library/react-native';

import { useCameraAccess } from '../useCameraAccess';
import { emitAppState } from './emitAppState';

// Only VisionCamera's native object is replaced, so its own hooks run.
jest.mock('react-native-nitro-modules', () => {
  const deviceFactory = {
    cameraDevices: [],
    getDefaultCamera: jest.fn(),
    addOnCameraDevicesChangedListener: () => ({ remove: jest.fn() }),
  };
  const nativeCamera = {
    createDeviceFactory: () => Promise.resolve(deviceFactory),
    requestCameraPermission: jest.fn(),
  };
  return {
    NitroModules: { createHybridObject: () => nativeCamera },
    getHostComponent: jest.fn(),
    deviceFactory,
    nativeCamera,
  };
});

const { nativeCamera, deviceFactory } = jest.requireMock(
  'react-native-nitro-modules',
);

function setStatusAfterPrompt(status: string) {
  nativeCamera.requestCameraPermission.mockImplementation(async () => {
    nativeCamera.cameraPermissionStatus = status;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeCamera.cameraPermissionStatus = 'not-determined';
  deviceFactory.getDefaultCamera.mockReturnValue({ id: 'back-camera' });
});

it('is pending while the prompt is open', async () => {
  nativeCamera.requestCameraPermission.mockReturnValue(new Promise(() => {}));

  const { result } = await renderHookAsync(useCameraAccess);

  expect(result.current).toBe('pending');
});

it('is granted when the user allows the camera', async () => {
  setStatusAfterPrompt('authorized');

  const { result } = await renderHookAsync(useCameraAccess);

  expect(result.current).toBe('granted');
});

// Android reports 'not-determined' after a first refusal.
it.each(['denied', 'not-determined'])(
  'is denied after one prompt when a refusal leaves the status %s',
  async status => {
    setStatusAfterPrompt(status);

    const { result } = await renderHookAsync(useCameraAccess);

    expect(result.current).toBe('denied');
    expect(nativeCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
  },
);

it('is denied when the prompt cannot open', async () => {
  nativeCamera.requestCameraPermission.mockRejectedValue(
    new Error('No Activity!'),
  );

  const { result } = await renderHookAsync(useCameraAccess);

  expect(result.current).toBe('denied');
});

it.each([
  { status: 'authorized', access: 'granted' },
  { status: 'denied', access: 'denied' },
  { status: 'restricted', access: 'denied' },
])(
  'is $access without a prompt when the status is $status',
  async ({ status, access }) => {
    nativeCamera.cameraPermissionStatus = status;

    const { result } = await renderHookAsync(useCameraAccess);

    expect(result.current).toBe(access);
    expect(nativeCamera.requestCameraPermission).not.toHaveBeenCalled();
  },
);

it('becomes granted when the user allows the camera in Settings', async () => {
  nativeCamera.cameraPermissionStatus = 'denied';
  const { result } = await renderHookAsync(useCameraAccess);

  nativeCamera.cameraPermissionStatus = 'authorized';
  act(() => emitAppState('active'));

  expect(result.current).toBe('granted');
});

it('is unavailable without a prompt when there is no back camera', async () => {
  deviceFactory.getDefaultCamera.mockReturnValue(undefined);

  const { result } = await renderHookAsync(useCameraAccess);

  expect(result.current).toBe('unavailable');
  expect(nativeCamera.requestCameraPermission).not.toHaveBeenCalled();
});
