import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { buildAuthHeaders } from '../services/httpClient';

export interface SessionState {
  token: string | null;
  /** True from a sign-in until the navigator has chosen the parent's first screen. */
  isNewSignIn: boolean;
}

const initialState: SessionState = { token: null, isNewSignIn: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, { payload: token }: PayloadAction<string>) {
      state.token = token;
    },
    sessionStarted(state, { payload: token }: PayloadAction<string>) {
      state.token = token;
      state.isNewSignIn = true;
    },
    firstScreenChosen(state) {
      state.isNewSignIn = false;
    },
    /** Also clears the keystore, the API cache, the downloads and every persisted slice. Sends no request. */
    sessionEnded: () => initialState,
  },
  selectors: {
    selectToken: state => state.token,
    selectIsSignedIn: state => state.token !== null,
    selectIsNewSignIn: state => state.isNewSignIn,
    /** For requests that bypass the API client: event streams and file downloads. */
    selectAuthHeaders: createSelector(
      (state: SessionState) => state.token,
      buildAuthHeaders,
    ),
  },
});

export const {
  firstScreenChosen,
  sessionEnded,
  sessionRestored,
  sessionStarted,
} = sessionSlice.actions;
export const {
  selectAuthHeaders,
  selectIsNewSignIn,
  selectIsSignedIn,
  selectToken,
} = sessionSlice.selectors;
