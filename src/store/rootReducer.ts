import { combineSlices, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

import { activeChildSlice } from './activeChild';
import { api } from './api';
import { bagQueueSlice } from './bagQueue';
import { checkoutSlice } from './checkout';
import { connectivitySlice } from './connectivity';
import { dismissedSuggestionsSlice } from './dismissedSuggestions';
import { markQueueSlice } from './markQueue';
import { savedQueriesSlice } from './savedQueries';
import { serverClockSlice } from './serverClock';
import { sessionEnded, sessionSlice, sessionStarted } from './session';

/** These slices survive a restart. The session is not one: its token belongs in the keystore. */
export const PERSISTED_SLICES = [
  activeChildSlice,
  bagQueueSlice,
  checkoutSlice,
  dismissedSuggestionsSlice,
  markQueueSlice,
  savedQueriesSlice,
  serverClockSlice,
] as const;

const combinedReducer = combineSlices(
  api,
  connectivitySlice,
  sessionSlice,
  ...PERSISTED_SLICES,
  {
    isRehydrated: (state: boolean = false, action: UnknownAction) =>
      state || action.type === REMEMBER_REHYDRATED,
  },
);

type CombinedState = ReturnType<typeof combinedReducer>;

/** Includes a session's start, because a snackbar's "Undo" can queue an edit after the sign-out. */
const isSessionChange = isAnyOf(sessionEnded, sessionStarted);

export function rootReducer(
  state: CombinedState | undefined,
  action: UnknownAction,
): CombinedState {
  if (state && isSessionChange(action)) {
    // Every omitted slice returns to its initial state. `api` is cleared by its own reset action.
    const retainedState = {
      api: state.api,
      connectivity: state.connectivity,
      isRehydrated: state.isRehydrated,
    };
    return combinedReducer(retainedState, action);
  }
  return combinedReducer(state, action);
}
