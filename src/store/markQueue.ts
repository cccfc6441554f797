/** The rider's marks that the server has not confirmed. Trial Run shows them at once; ./markSync sends them. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BookingItemResponse, OutcomeRequest } from './api';

const MAX_REFUSED_MARKS = 15;

export interface Mark {
  bookingId: string;
  bookingNumber: number;
  /** Names the piece in a refusal, when the rider may no longer have access to the booking. */
  item: Pick<BookingItemResponse, 'id' | 'name' | 'size_code'>;
  outcome: OutcomeRequest['outcome'];
}

interface MarkQueueState {
  /** Oldest first, at most one for each item. */
  marks: Mark[];
  /** Shown until the rider dismisses them. */
  refusedMarks: Mark[];
  /** The last request timed out or got a server error, and will be retried. */
  hasSyncFailed: boolean;
}

const initialState: MarkQueueState = {
  marks: [],
  refusedMarks: [],
  hasSyncFailed: false,
};

export const markQueueSlice = createSlice({
  name: 'markQueue',
  initialState,
  reducers: {
    /** Replaces the item's queued mark, so a change that is undone offline never expires the QR. */
    markQueued(state, { payload: mark }: PayloadAction<Mark>) {
      state.marks = state.marks.filter(({ item }) => item.id !== mark.item.id);
      state.marks.push(mark);
    },
    markSettled(
      state,
      { payload }: PayloadAction<{ mark: Mark; isRefused: boolean }>,
    ) {
      const { mark, isRefused } = payload;
      state.hasSyncFailed = false;
      const index = state.marks.findIndex(
        ({ item, outcome }) =>
          item.id === mark.item.id && outcome === mark.outcome,
      );
      // The rider changed the mark, or signed out, during the request.
      if (index === -1) {
        return;
      }
      state.marks.splice(index, 1);
      if (isRefused) {
        state.refusedMarks = [...state.refusedMarks, mark].slice(
          -MAX_REFUSED_MARKS,
        );
      }
    },
    markSyncFailed(state) {
      state.hasSyncFailed = state.marks.length > 0;
    },
    refusedMarksDismissed(state) {
      state.refusedMarks = [];
    },
  },
  selectors: {
    selectQueuedMarks: state => state.marks,
    selectRefusedMarks: state => state.refusedMarks,
    selectHasMarkSyncFailed: state => state.hasSyncFailed,
  },
});

export const {
  markQueued,
  markSettled,
  markSyncFailed,
  refusedMarksDismissed,
} = markQueueSlice.actions;
export const {
  selectHasMarkSyncFailed,
  selectQueuedMarks,
  selectRefusedMarks,
} = markQueueSlice.selectors;
