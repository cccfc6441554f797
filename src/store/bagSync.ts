/**
 * Sends the queued bag edits, one request at a time. `PUT /bag` replaces the whole bag, so a request
 * is the queue applied to the last known bag, with that bag's version. If the version is stale, the
 * queue is applied again to the newest bag. Edits are idempotent, so a lost response needs no other handling.
 */
import { getErrorCode, isRefusal } from '../utils/errors';
import { api, type BagResponse } from './api';
import type { Tag } from './api/tags';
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
import { addQueueSyncListener, createFlush } from './queueSync';
import type { AppThunk, StartListening } from './types';

const MAX_CONSECUTIVE_CONFLICTS = 3;

/** The cached queries that offered an item which the server then refused. */
const STALE_TAG_BY_REASON: Partial<Record<BagRejection['reason'], Tag>> = {
  child_not_found: 'Children',
  piece_not_found: 'Looks',
  sold_out: 'Looks',
};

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
    dispatch(
      api.util.invalidateTags(
        rejections.map(({ reason }) => STALE_TAG_BY_REASON[reason]),
      ),
    );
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
export const flushBagQueue = createFlush(drainQueue);

export function addBagSyncListeners(startListening: StartListening): void {
  addQueueSyncListener(startListening, {
    selectEntries: selectBagOperations,
    flush: flushBagQueue,
    isEntryQueued: operationQueued.match,
    flushFailed: operationsFailed,
  });
}
