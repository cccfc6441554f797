import type { AppDependencies } from '../src/types/dependencies';
import type { FakeServer } from './FakeServer';
import { InMemorySecureStore } from './InMemorySecureStore';
import { InMemoryStorage } from './InMemoryStorage';

export const TEST_API_URL = 'https://api.potli.test';
export const TEST_TOKEN = 'test-token';

/** The dependencies of a signed-in phone. Pass the same object again to simulate a restart. */
export function createTestDependencies(
  server: FakeServer,
  overrides: Partial<AppDependencies> = {},
): AppDependencies {
  return {
    apiUrl: TEST_API_URL,
    appVersion: '1.0.0',
    secureStore: new InMemorySecureStore(TEST_TOKEN),
    storage: new InMemoryStorage(),
    connectivity: server.connectivity,
    paymentSheet: { openCheckout: jest.fn(async () => {}) },
    qrScanner: { useCameraAccess: () => 'granted', Camera: () => null },
    sharing: {
      sharePdf: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      deleteDownloads: jest.fn(async () => {}),
    },
    clipboard: { copyText: jest.fn() },
    // A stream that never connects.
    fetchStream: jest.fn(() => new Promise<Response>(() => {})),
    httpAdapter: server.adapter,
    ...overrides,
  };
}
