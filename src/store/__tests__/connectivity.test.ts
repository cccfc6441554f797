import { setAppState } from '../../../test/appState';
import { createTestStore } from '../../../test/createTestStore';
import { advanceTime } from '../../../test/timers';
import { api } from '../api';
import { selectIsOnline } from '../connectivity';
import { HEALTH_CHECK_INTERVAL_MS } from '../connectivityEffects';

async function createStoreWithBagQuery({ isReachable = true } = {}) {
  const { server, store } = await createTestStore();
  server.setReachable(isReachable);
  await store.dispatch(api.endpoints.getBag.initiate());
  return { server, store };
}

it('is offline without a network', async () => {
  const { server, store } = await createTestStore();

  server.setOnline(false);

  expect(selectIsOnline(store.getState())).toBe(false);
});

it('is offline after a request finds the API unreachable', async () => {
  const { store } = await createStoreWithBagQuery({ isReachable: false });

  expect(selectIsOnline(store.getState())).toBe(false);
});

it('refetches when the network returns', async () => {
  const { server } = await createStoreWithBagQuery();

  server.setOnline(false);
  server.setOnline(true);
  await advanceTime(HEALTH_CHECK_INTERVAL_MS);

  expect(server.getRequests('GET /bag')).toHaveLength(2);
});

it('refetches when an unreachable API recovers', async () => {
  const { server } = await createStoreWithBagQuery({ isReachable: false });
  await advanceTime(HEALTH_CHECK_INTERVAL_MS);

  server.setReachable(true);
  await advanceTime(5 * HEALTH_CHECK_INTERVAL_MS);

  expect(server.requests.map(({ path }) => path)).toEqual(['/health', '/bag']);
});

it('sends no health check in the background', async () => {
  const { server } = await createStoreWithBagQuery({ isReachable: false });
  server.setReachable(true);

  await setAppState('background');
  await advanceTime(5 * HEALTH_CHECK_INTERVAL_MS);

  expect(server.requests).toEqual([]);
});

it('refetches when the app returns from the background', async () => {
  const { server } = await createStoreWithBagQuery();

  await setAppState('background');
  await setAppState('active');

  expect(server.getRequests('GET /bag')).toHaveLength(2);
});

it('does not refetch after a system prompt', async () => {
  const { server } = await createStoreWithBagQuery();

  await setAppState('inactive');
  await setAppState('active');

  expect(server.getRequests('GET /bag')).toHaveLength(1);
});
