/**
 * Sends the queued bag edits, one request at a time. `PUT /bag` replaces the whole bag, so a request
 * is the queue applied to the last known bag, with that bag's version. If the version is stale, the
 * queue is applied again to the newest bag. Edits are idempotent, so a lost response needs no other handling.
 */
import { isAnyOf } from '@reduxjs/toolkit';

import { isAppActive } from '../services/appState';
import { getErrorCode, isOfflineError, isRefusal } from '../utils/errors';
import { api, type BagResponse } from './api';
import { applyOperations, selectServerBag } from './bag';
import {
  isSameItem,
  operationQueued,
  operationsFailed,
  operationsSettled,
  selectBagOperations,
  type BagOperation,
  type BagRejection,
} from './bagQueue';
import { selectIsOnline } from './connectivity';
import { selectIsSignedIn } from './session';
import type { AppThunk, RootState, StartListening, ThunkExtra } from './types';

export const INITIAL_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 30_000;
const MAX_CONSECUTIVE_CONFLICTS = 3;

/** Keyed by the thunk argument, of which each store has its own. */
const runningFlushes = new WeakMap<ThunkExtra, Promise<BagResponse>>();

function fetchBag(): AppThunk<Promise<BagResponse>> {
  return dispatch =>
    dispatch(
      api.endpoints.getBag.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    ).unwrap();
}

function loadServerBag(): AppThunk<Promise<BagResponse>> {
  return async (dispatch, getState) =>
    selectServerBag(getState()) ?? dispatch(fetchBag());
}

function settleOperations(
  sentOperations: BagOperation[],
  findReason: (operation: BagOperation) => BagRejection['reason'] | undefined,
): AppThunk {
  return (dispatch, getState) => {
    const ids = sentOperations.map(({ id }) => id);
    // An edit that the parent reversed during the request has left the queue and needs no message.
    const rejections = selectBagOperations(getState())
      .filter(({ id }) => ids.includes(id))
      .flatMap(operation => {
        const reason = findReason(operation);
        return reason ? [{ item: operation.item, reason }] : [];
      });
    dispatch(operationsSettled({ ids, rejections }));
  };
}

function sendOperations(conflictCount = 0): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { version, items } = await dispatch(loadServerBag());
    // Read after the await, so that all edits of one tap share a request.
    const operations = selectBagOperations(getState());
    const bagRequest = {
      version,
      items: applyOperations(items, operations).map(
        ({ child_id, piece_id }) => ({ child_id, piece_id }),
      ),
    };
    const { data: bag, error } = await dispatch(
      api.endpoints.replaceBag.initiate({ bagRequest }, { track: false }),
    );
    const isConflict = getErrorCode(error) === 'bag_version_stale';

    if (bag) {
      const findReason = ({ item }: BagOperation) =>
        bag.rejected_items.find(rejected => isSameItem(rejected, item))?.reason;
      dispatch(settleOperations(operations, findReason));
    } else if (isConflict && conflictCount < MAX_CONSECUTIVE_CONFLICTS) {
      await dispatch(fetchBag());
      await dispatch(sendOperations(conflictCount + 1));
    } else if (!isConflict && isRefusal(error)) {
      // Left in the queue, these edits would block every later edit and booking.
      dispatch(settleOperations(operations, () => 'request_refused'));
    } else {
      throw error;
    }
  };
}

function drainQueue(): AppThunk<Promise<BagResponse>> {
  return async (dispatch, getState) => {
    while (selectBagOperations(getState()).length > 0) {
      await dispatch(sendOperations());
    }
    return dispatch(loadServerBag());
  };
}

/** Resolves with the server's bag once the queue is empty, or rejects with an ApiError. */
export function flushBagQueue(): AppThunk<Promise<BagResponse>> {
  return (dispatch, _getState, extra) => {
    const flush =
      runningFlushes.get(extra) ??
      dispatch(drainQueue()).finally(() => runningFlushes.delete(extra));
    runningFlushes.set(extra, flush);
    return flush;
  };
}

function shouldFlush(state: RootState): boolean {
  return (
    selectBagOperations(state).length > 0 &&
    selectIsSignedIn(state) &&
    selectIsOnline(state) &&
    isAppActive()
  );
}

const endsRetryDelay = isAnyOf(
  operationQueued,
  api.internalActions.onFocus,
  api.internalActions.onOnline,
);

export function addBagSyncListeners(startListening: StartListening): void {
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
          await dispatch(flushBagQueue());
        } catch (error) {
          // The offline banner already explains a missing connection.
          if (!isOfflineError(error)) {
            dispatch(operationsFailed());
          }
          await condition(endsRetryDelay, retryDelayMs);
          retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
      }
      subscribe();
    },
  });
}
