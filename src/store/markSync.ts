/** Sends the queued marks, oldest first. Repeating a mark changes nothing, so a lost response is just retried. */
import { isRefusal } from '../utils/errors';
import { api } from './api';
import {
  markQueued,
  markSettled,
  markSyncFailed,
  selectQueuedMarks,
  type Mark,
} from './markQueue';
import { addQueueSyncListener, createFlush } from './queueSync';
import type { AppThunk, StartListening } from './types';

interface FlushResult {
  hasRefusal: boolean;
}

function sendMark({ bookingId, item, outcome }: Mark) {
  return api.endpoints.setItemOutcome.initiate(
    { bookingId, itemId: item.id, outcomeRequest: { outcome } },
    { track: false },
  );
}

function drainQueue(): AppThunk<Promise<FlushResult>> {
  return async (dispatch, getState) => {
    const getNextMark = () => selectQueuedMarks(getState())[0];
    let hasRefusal = false;

    for (let mark = getNextMark(); mark; mark = getNextMark()) {
      const { error } = await dispatch(sendMark(mark));
      const isRefused = isRefusal(error);
      if (error && !isRefused) {
        throw error;
      }
      dispatch(markSettled({ mark, isRefused }));
      hasRefusal ||= isRefused;
    }
    return { hasRefusal };
  };
}

/** Resolves once the queue is empty, or rejects with an ApiError. */
export const flushMarkQueue = createFlush(drainQueue);

export function addMarkSyncListeners(startListening: StartListening): void {
  addQueueSyncListener(startListening, {
    selectEntries: selectQueuedMarks,
    flush: flushMarkQueue,
    isEntryQueued: markQueued.match,
    flushFailed: markSyncFailed,
  });
}
