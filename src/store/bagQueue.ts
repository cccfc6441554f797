/** Bag edits that the server has not confirmed. The screens show them at once; ./bagSync sends them. */
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import {
  api,
  type BagItemRequest,
  type BagItemResponse,
  type RejectionReason,
} from './api';

/** With a full bag, this many additions still fit `limits.BagRequest.items`. */
export const MAX_QUEUED_OPERATIONS = 60;
const MAX_REJECTIONS = 15;

export interface BagOperation {
  id: string;
  type: 'add' | 'remove';
  item: BagItemResponse;
  /** Whether the last bag from the server held the item when the parent made the edit. */
  wasOnServer: boolean;
  hasFailed?: boolean;
}

export interface BagRejection {
  item: BagItemResponse;
  /** `request_refused` means that the server refused the whole request. */
  reason: RejectionReason | 'request_refused';
}

interface BagQueueState {
  /** Oldest first, at most one for each item. */
  operations: BagOperation[];
  /** Shown in the bag until the parent dismisses them or books. */
  rejections: BagRejection[];
}

const initialState: BagQueueState = { operations: [], rejections: [] };

export function isSameItem(a: BagItemRequest, b: BagItemRequest): boolean {
  return a.child_id === b.child_id && a.piece_id === b.piece_id;
}

function deleteEntries(
  state: BagQueueState,
  matchesItem: (item: BagItemResponse) => boolean,
): void {
  state.operations = state.operations.filter(({ item }) => !matchesItem(item));
  state.rejections = state.rejections.filter(({ item }) => !matchesItem(item));
}

/**
 * The bag's capacity limits every kind of operation except the removal of a queued addition.
 * That removal matters only if the addition reached the server and its response was lost.
 */
function evictOperation(operations: BagOperation[]): void {
  const index = operations.findIndex(
    ({ type, wasOnServer }) => type === 'remove' && !wasOnServer,
  );
  operations.splice(Math.max(index, 0), 1);
}

export const bagQueueSlice = createSlice({
  name: 'bagQueue',
  initialState,
  reducers: {
    operationQueued: {
      prepare: (operation: Omit<BagOperation, 'id'>) => ({
        payload: { ...operation, id: nanoid() },
      }),
      reducer(state, { payload: operation }: PayloadAction<BagOperation>) {
        deleteEntries(state, item => isSameItem(item, operation.item));
        if (state.operations.length >= MAX_QUEUED_OPERATIONS) {
          evictOperation(state.operations);
        }
        state.operations.push(operation);
      },
    },
    /** Takes ids, not items, so that an edit made during the request stays queued. */
    operationsSettled(
      state,
      { payload }: PayloadAction<{ ids: string[]; rejections: BagRejection[] }>,
    ) {
      state.operations = state.operations.filter(
        ({ id }) => !payload.ids.includes(id),
      );
      state.rejections = [...state.rejections, ...payload.rejections].slice(
        -MAX_REJECTIONS,
      );
    },
    operationsFailed(state) {
      for (const operation of state.operations) {
        operation.hasFailed = true;
      }
    },
    rejectionsDismissed(state) {
      state.rejections = [];
    },
  },
  extraReducers: builder => {
    builder.addMatcher(api.endpoints.createBooking.matchFulfilled, state => {
      state.rejections = [];
    });
    builder.addMatcher(
      api.endpoints.deleteChild.matchFulfilled,
      (state, { meta }) => {
        const { childId } = meta.arg.originalArgs;
        deleteEntries(state, item => item.child_id === childId);
      },
    );
  },
  selectors: {
    selectBagOperations: state => state.operations,
    selectBagRejections: state => state.rejections,
    selectHasFailedOperations: state =>
      state.operations.some(({ hasFailed }) => hasFailed),
  },
});

export const {
  operationQueued,
  operationsFailed,
  operationsSettled,
  rejectionsDismissed,
} = bagQueueSlice.actions;
export const {
  selectBagOperations,
  selectBagRejections,
  selectHasFailedOperations,
} = bagQueueSlice.selectors;
