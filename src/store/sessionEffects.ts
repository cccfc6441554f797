import { api, type SessionResponse } from './api';
import { sessionEnded, sessionRestored, sessionStarted } from './session';
import type { AppThunk, StartListening } from './types';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStore }) => {
    // An entry that the keystore cannot decrypt is replaced by signing in again.
    const token = await secureStore.getToken().catch(() => null);
    // Without a token, persisted state is the remainder of an interrupted sign-out.
    dispatch(token === null ? sessionEnded() : sessionRestored(token));
  };
}

export function startSession({
  token,
  profile,
}: SessionResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStore }) => {
    await secureStore.setToken(token);
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getProfile', arg: undefined, value: profile },
      ]),
    );
    dispatch(sessionStarted(token));
  };
}

/** Does not wait for the server to revoke the token, so it also works offline. */
export function signOut(): AppThunk {
  return dispatch => {
    dispatch(api.endpoints.signOut.initiate(undefined, { track: false }));
    dispatch(sessionEnded());
  };
}

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.deleteAccount.matchFulfilled,
    effect: (_action, { dispatch }) => {
      dispatch(sessionEnded());
    },
  });
  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(api.util.resetApiState());
      await extra.secureStore.deleteToken();
      await extra.sharing.deleteDownloads();
    },
  });
}
