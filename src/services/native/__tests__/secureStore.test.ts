import { secureStore } from '../secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'device-only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-authentication' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.requireMock('react-native-keychain');

const service = 'app.potli.session';

afterEach(() => jest.resetAllMocks());

it('stores the token on this device only, without biometrics', async () => {
  keychain.setGenericPassword.mockResolvedValue({ service });

  await secureStore.setToken('session-token');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith(
    'token',
    'session-token',
    {
      service,
      accessible: 'device-only',
      storage: 'no-authentication',
    },
  );
});

it('rejects when the keychain does not store the token', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStore.setToken('session-token')).rejects.toThrow(
    'Keychain write failed',
  );
});

it('reads the token from the session entry', async () => {
  keychain.getGenericPassword.mockResolvedValue({ password: 'session-token' });

  expect(await secureStore.getToken()).toBe('session-token');
  expect(keychain.getGenericPassword).toHaveBeenCalledWith({ service });
});

it('returns null when no token is stored', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStore.getToken()).toBeNull();
});

it('deletes the session entry', async () => {
  await secureStore.deleteToken();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
