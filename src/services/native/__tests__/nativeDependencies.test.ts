import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { fetch } from 'expo/fetch';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getVersion: () => '2.3.4' }));

// These adapters load native modules on import and have their own tests.
jest.mock('../connectivity', () => ({ createConnectivity: jest.fn() }));
jest.mock('../QrCamera', () => ({}));
jest.mock('../secureStore', () => ({}));
jest.mock('../sharing', () => ({}));
jest.mock('../useCameraAccess', () => ({}));

// The module reads the variable on import.
process.env.EXPO_PUBLIC_API_URL = 'https://api.example/';
const { nativeDependencies } = jest.requireActual('../nativeDependencies');

it('reads the API address from EXPO_PUBLIC_API_URL', () => {
  expect(nativeDependencies.apiUrl).toBe('https://api.example');
});

it('reports the version of the installed app', () => {
  expect(nativeDependencies.appVersion).toBe('2.3.4');
});

it('persists values in AsyncStorage', async () => {
  await nativeDependencies.storage.setItem('bagQueue', '[]');

  expect(await AsyncStorage.getItem('bagQueue')).toBe('[]');
});

it('copies text to the system clipboard', () => {
  nativeDependencies.clipboard.copyText('ABCD1234');

  expect(Clipboard.setString).toHaveBeenCalledWith('ABCD1234');
});

it("streams with Expo's fetch", () => {
  expect(nativeDependencies.fetchStream).toBe(fetch);
});
