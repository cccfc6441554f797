import { buildProfile } from '../../../test/builders/accounts';
import { buildBag, buildBagItem } from '../../../test/builders/bag';
import { TEST_TOKEN } from '../../../test/createTestDependencies';
import { createTestStore } from '../../../test/createTestStore';
import { FakeServer } from '../../../test/FakeServer';
import { InMemorySecureStore } from '../../../test/InMemorySecureStore';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { advanceTime, waitForPersistence } from '../../../test/timers';
import { childSelected, selectActiveChildId } from '../activeChild';
import { api } from '../api';
import { addToBag, selectBagItems } from '../bag';
import { PERSISTED_SLICES } from '../rootReducer';
import { selectIsSignedIn } from '../session';
import { signOut, startSession } from '../sessionEffects';

const NEXT_SESSION = {
  token: 'next-token',
  profile: buildProfile({ id: 'profile-2' }),
};

function createSignedOutStore() {
  return createTestStore(new FakeServer(), {
    secureStore: new InMemorySecureStore(),
  });
}

describe('starting', () => {
  it('sends the stored token with a request', async () => {
    const { server, store } = await createTestStore();

    await store.dispatch(api.endpoints.getProfile.initiate());

    expect(server.requests[0]?.headers.Authorization).toBe(
      `Bearer ${TEST_TOKEN}`,
    );
  });

  it('is signed out when the keystore cannot be read', async () => {
    const secureStore = new InMemorySecureStore();
    jest
      .spyOn(secureStore, 'getToken')
      .mockRejectedValue(new Error('Decryption failed.'));

    const { store } = await createTestStore(new FakeServer(), { secureStore });

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('keeps a new session across a restart', async () => {
    const { restartStore, store } = await createSignedOutStore();
    await store.dispatch(startSession(NEXT_SESSION));

    const restartedStore = await restartStore();

    expect(selectIsSignedIn(restartedStore.getState())).toBe(true);
  });

  it('discards persisted state that has no token', async () => {
    const { dependencies, restartStore, store } = await createTestStore();
    store.dispatch(childSelected('child-1'));
    await dependencies.secureStore.deleteToken();

    const restartedStore = await restartStore();

    expect(selectActiveChildId(restartedStore.getState())).toBeNull();
  });
});

describe('signing out', () => {
  it('asks the server to revoke the token', async () => {
    const { server, store } = await createTestStore();

    store.dispatch(signOut());
    await advanceTime(0);

    expect(server.getRequests('POST /auth/signout')).toMatchObject([
      { headers: { Authorization: `Bearer ${TEST_TOKEN}` } },
    ]);
  });

  it('deletes the downloaded invoices', async () => {
    const { dependencies, store } = await createTestStore();

    store.dispatch(signOut());
    await advanceTime(0);

    expect(dependencies.sharing.deleteDownloads).toHaveBeenCalledTimes(1);
  });

  it('deletes the token while offline', async () => {
    const { dependencies, server, store } = await createTestStore();
    server.setOnline(false);

    store.dispatch(signOut());

    expect(await dependencies.secureStore.getToken()).toBeNull();
  });

  it('clears the API cache', async () => {
    const { store } = await createTestStore();
    await store.dispatch(api.endpoints.listChildren.initiate());

    store.dispatch(signOut());

    expect(store.getState().api.queries).toEqual({});
  });

  it('leaves only initial state in storage', async () => {
    const storage = new InMemoryStorage();
    const { store } = await createTestStore(new FakeServer(), { storage });
    await store.dispatch(api.endpoints.listChildren.initiate());
    store.dispatch(childSelected('child-1'));
    await waitForPersistence();

    store.dispatch(signOut());
    await waitForPersistence();

    expect(
      [...storage.items.values()].map(text => JSON.parse(text).state),
    ).toEqual(PERSISTED_SLICES.map(slice => slice.getInitialState()));
  });

  it('keeps a later bag edit out of the next session', async () => {
    const { store } = await createTestStore();
    store.dispatch(signOut());
    store.dispatch(addToBag([buildBagItem()]));

    await store.dispatch(startSession(NEXT_SESSION));

    expect(selectBagItems(store.getState())).toEqual([]);
  });

  it("drops a mutation's response that arrives in the next session", async () => {
    const { server, store } = await createTestStore();
    server.setResponse('PUT /bag', buildBag());
    server.setDelay('PUT /bag', 1_000);
    store.dispatch(
      api.endpoints.replaceBag.initiate({
        bagRequest: { version: 1, items: [] },
      }),
    );

    store.dispatch(signOut());
    await store.dispatch(startSession(NEXT_SESSION));
    await advanceTime(1_000);

    expect(
      api.endpoints.getBag.select()(store.getState()).data,
    ).toBeUndefined();
  });
});

describe('status 401', () => {
  it('ends the session that sent the request', async () => {
    const { server, store } = await createTestStore();
    server.setError('GET /bag', 401, 'unauthenticated');

    await store.dispatch(api.endpoints.getBag.initiate());

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('does not end a later session', async () => {
    const { server, store } = await createTestStore();
    server.setError('POST /auth/signout', 401, 'unauthenticated');
    server.setDelay('POST /auth/signout', 1_000);

    store.dispatch(signOut());
    await store.dispatch(startSession(NEXT_SESSION));
    await advanceTime(1_000);

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  it('remains the result of a request without a token', async () => {
    const { server, store } = await createSignedOutStore();
    server.setError('POST /auth/verify', 401, 'code_incorrect');

    const request = store.dispatch(
      api.endpoints.verifyCode.initiate({
        verifyCodeRequest: { phone: '9876543210', code: '123456' },
      }),
    );
    await request;

    expect(
      api.endpoints.verifyCode.select(request.requestId)(store.getState())
        .error,
    ).toMatchObject({ status: 401 });
  });
});

it('ends the session when the account is deleted', async () => {
  const { server, store } = await createTestStore();
  server.setResponse('POST /me/delete');

  await store.dispatch(api.endpoints.deleteAccount.initiate()).unwrap();

  expect(selectIsSignedIn(store.getState())).toBe(false);
});
