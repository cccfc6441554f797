import { subscribeToDevice } from '../src/store/connectivityEffects';
import { createStore } from '../src/store/createStore';
import type { AppDependencies } from '../src/types/dependencies';
import { createTestDependencies } from './createTestDependencies';
import { setDefaultResponses } from './defaultResponses';
import { FakeServer } from './FakeServer';
import { waitForPersistence } from './timers';

/** Starts the store of a signed-in phone, without rendering. */
export async function createTestStore(
  server = new FakeServer(),
  overrides: Partial<AppDependencies> = {},
) {
  setDefaultResponses(server);
  const dependencies = createTestDependencies(server, overrides);
  let store = await createStore(dependencies);
  let unsubscribe = store.dispatch(
    subscribeToDevice(dependencies.connectivity),
  );

  /** Returns a new store that reads the storage and keystore of the previous one. */
  async function restartStore() {
    await waitForPersistence();
    unsubscribe();
    store = await createStore(dependencies);
    unsubscribe = store.dispatch(subscribeToDevice(dependencies.connectivity));
    return store;
  }

  return { dependencies, restartStore, server, store };
}
