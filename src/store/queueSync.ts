/** When to send a persisted queue of edits, and when to retry. Shared by the bag and the rider's marks. */
import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { isAppActive } from '../services/appState';
import { isOfflineError } from '../utils/errors';
import { api } from './api';
import { selectIsOnline } from './connectivity';
import { selectIsSignedIn } from './session';
import type { AppThunk, RootState, StartListening, ThunkExtra } from './types';

export const INITIAL_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 30_000;

type Flush<Result> = () => AppThunk<Promise<Result>>;

interface QueueSyncOptions {
  selectEntries: (state: RootState) => readonly unknown[];
  flush: Flush<unknown>;
  /** Matches the action that adds an entry, which ends a retry delay. */
  isEntryQueued: (action: UnknownAction) => boolean;
  /** Dispatched when `flush` rejects although the phone is online. */
  flushFailed: () => UnknownAction;
}

const isResumeAction = isAnyOf(
  api.internalActions.onFocus,
  api.internalActions.onOnline,
);

/** Concurrent callers share one run of `drainQueue`, so that its requests stay in order. */
export function createFlush<Result>(drainQueue: Flush<Result>): Flush<Result> {
  // Keyed by the thunk argument, of which each store has its own.
  const runningFlushes = new WeakMap<ThunkExtra, Promise<Result>>();

  return () => (dispatch, _getState, extra) => {
    const flush =
      runningFlushes.get(extra) ??
      dispatch(drainQueue()).finally(() => runningFlushes.delete(extra));
    runningFlushes.set(extra, flush);
    return flush;
  };
}

/** Flushes a non-empty queue while the app is online and in the foreground, with exponential backoff. */
export function addQueueSyncListener(
  startListening: StartListening,
  { selectEntries, flush, isEntryQueued, flushFailed }: QueueSyncOptions,
): void {
  function shouldFlush(state: RootState): boolean {
    return (
      selectEntries(state).length > 0 &&
      selectIsSignedIn(state) &&
      selectIsOnline(state) &&
      isAppActive()
    );
  }

  startListening({
    predicate: (_action, state) => shouldFlush(state),
    effect: async (
      _action,
      { condition, dispatch, getState, subscribe, unsubscribe },
    ) => {
      unsubscribe();
      let retryDelayMs = INITIAL_RETRY_DELAY_MS;
      while (shouldFlush(getState())) {
        try {
          await dispatch(flush());
        } catch (error) {
          // The offline banner already explains a missing connection.
          if (!isOfflineError(error)) {
            dispatch(flushFailed());
          }
          await condition(
            action => isEntryQueued(action) || isResumeAction(action),
            retryDelayMs,
          );
          retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
      }
      subscribe();
    },
  });
}
