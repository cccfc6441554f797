import { buildLook, buildLookCard } from '../../../test/builders/catalog';
import { buildChild } from '../../../test/builders/children';
import { buildRiderBooking } from '../../../test/builders/rider';
import { createTestStore } from '../../../test/createTestStore';
import { advanceTime } from '../../../test/timers';
import { api } from '../api';
import type { AppStore } from '../createStore';
import { MAX_SAVED_PAGES, MAX_SAVED_RESULTS } from '../savedQueries';

const LOOK_ARGUMENTS = { lookId: 'look-1', child: 'child-1' };
const selectLook = api.endpoints.getLook.select(LOOK_ARGUMENTS);

async function loadLook(store: AppStore, lookId = LOOK_ARGUMENTS.lookId) {
  const { data } = await store.dispatch(
    api.endpoints.getLook.initiate(
      { ...LOOK_ARGUMENTS, lookId },
      { subscribe: false },
    ),
  );
  return data;
}

async function createStoreWithSavedLook() {
  const testStore = await createTestStore();
  testStore.server.setResponse('GET /looks/:id', buildLook());
  await loadLook(testStore.store);
  return testStore;
}

it('returns the saved result after an offline restart', async () => {
  const { restartStore, server } = await createStoreWithSavedLook();
  server.setOnline(false);

  expect(await loadLook(await restartStore())).toEqual(buildLook());
});

it('keeps the saved result after a failed request', async () => {
  const { restartStore, server } = await createStoreWithSavedLook();
  server.setOnline(false);
  await loadLook(await restartStore());

  expect(await loadLook(await restartStore())).toEqual(buildLook());
});

it('returns the saved result after the cache has evicted it', async () => {
  const { server, store } = await createStoreWithSavedLook();
  await advanceTime(10 * 60_000);
  expect(selectLook(store.getState()).data).toBeUndefined();
  server.setOnline(false);

  expect(await loadLook(store)).toEqual(buildLook());
});

it('provides the saved result while the request is pending', async () => {
  const { restartStore } = await createStoreWithSavedLook();
  const store = await restartStore();

  loadLook(store);

  expect(selectLook(store.getState())).toMatchObject({
    status: 'pending',
    data: buildLook(),
  });
});

it('replaces the saved result with the response', async () => {
  const { restartStore, server } = await createStoreWithSavedLook();
  server.setResponse('GET /looks/:id', buildLook({ title: 'Golden Hour' }));

  expect(await loadLook(await restartStore())).toMatchObject({
    title: 'Golden Hour',
  });
});

it('drops the least recently used result at the limit', async () => {
  const { restartStore, server, store } = await createStoreWithSavedLook();
  for (let index = 0; index < MAX_SAVED_RESULTS.getLook; index++) {
    await loadLook(store, `newer-look-${index}`);
  }
  server.setOnline(false);

  const restartedStore = await restartStore();

  expect(await loadLook(restartedStore)).toBeUndefined();
  expect(await loadLook(restartedStore, 'newer-look-0')).toBeDefined();
});

it('saves only the first pages of a list', async () => {
  const { restartStore, server, store } = await createTestStore();
  const filter = { occasion: 'partywear', child: 'child-1' } as const;
  server.setResponse('GET /looks', {
    items: [buildLookCard()],
    next_cursor: 'next',
  });
  for (let pageIndex = 0; pageIndex <= MAX_SAVED_PAGES; pageIndex++) {
    await store.dispatch(
      api.endpoints.listLookPages.initiate(filter, { direction: 'forward' }),
    );
  }
  server.setOnline(false);

  const restartedStore = await restartStore();
  const { data } = await restartedStore.dispatch(
    api.endpoints.listLookPages.initiate(filter),
  );

  expect(data?.pages).toHaveLength(MAX_SAVED_PAGES);
});

it('does not save a query outside the allowlist', async () => {
  const { server, store } = await createTestStore();
  server.setResponse('GET /slots', { items: [] });

  await store.dispatch(
    api.endpoints.listSlots.initiate({ date: '2027-01-12' }),
  );

  expect(store.getState().savedQueries).toEqual({});
});

it("drops a child's saved looks when the child is edited", async () => {
  const { server, store } = await createStoreWithSavedLook();
  const child = buildChild({ size_code: '4-5Y' });
  server.setResponse('PUT /children/:id', child);

  await store.dispatch(
    api.endpoints.updateChild.initiate({
      childId: child.id,
      childRequest: child,
    }),
  );
  server.setOnline(false);

  expect(await loadLook(store)).toBeUndefined();
});

it("drops a saved trial that has left the rider's list", async () => {
  const { server, store } = await createTestStore();
  const booking = buildRiderBooking();
  server.setResponse('GET /rider/bookings/:id', booking);
  await store.dispatch(
    api.endpoints.getRiderBooking.initiate({ bookingId: booking.id }),
  );

  await store.dispatch(api.endpoints.listRiderBookings.initiate());

  expect(store.getState().savedQueries.getRiderBooking).toEqual([]);
});
