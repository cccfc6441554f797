import { TEST_TOKEN } from '../../../test/createTestDependencies';
import { createTestStore } from '../../../test/createTestStore';
import { FakeServer } from '../../../test/FakeServer';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { waitForPersistence } from '../../../test/timers';
import { childSelected, selectActiveChildId } from '../activeChild';
import { api } from '../api';
import { STORAGE_FORMAT_VERSION } from '../persistence';

function createStorageWithActiveChild(version: number) {
  const storage = new InMemoryStorage();
  storage.items.set(
    'potli:activeChild',
    JSON.stringify({ version, state: { childId: 'child-2' } }),
  );
  return storage;
}

it('restores a persisted slice after a restart', async () => {
  const { restartStore, store } = await createTestStore();
  store.dispatch(childSelected('child-2'));

  const restartedStore = await restartStore();

  expect(selectActiveChildId(restartedStore.getState())).toBe('child-2');
});

it('never writes the token to storage', async () => {
  const storage = new InMemoryStorage();
  const { store } = await createTestStore(new FakeServer(), { storage });

  await store.dispatch(api.endpoints.getProfile.initiate());
  await waitForPersistence();

  expect(storage.items.size).toBeGreaterThan(0);
  expect([...storage.items.values()].join()).not.toContain(TEST_TOKEN);
});

it('discards a slice with another format version', async () => {
  const storage = createStorageWithActiveChild(STORAGE_FORMAT_VERSION + 1);

  const { store } = await createTestStore(new FakeServer(), { storage });

  expect(selectActiveChildId(store.getState())).toBeNull();
});

it('restores the other slices when one holds invalid JSON', async () => {
  const storage = createStorageWithActiveChild(STORAGE_FORMAT_VERSION);
  storage.items.set('potli:savedQueries', '{"version":');

  const { store } = await createTestStore(new FakeServer(), { storage });

  expect(selectActiveChildId(store.getState())).toBe('child-2');
});
