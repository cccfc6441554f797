/** The bag as the parent sees it: the last bag from the server with the queued edits applied. */
import { createSelector } from '@reduxjs/toolkit';

import {
  api,
  type BagItemRequest,
  type BagItemResponse,
  type BagResponse,
} from './api';
import {
  isSameItem,
  MAX_QUEUED_OPERATIONS,
  operationQueued,
  selectBagOperations,
  type BagOperation,
} from './bagQueue';
import type { AppThunk, RootState } from './types';

interface AdditionResult {
  addedCount: number;
  /** The number of items for which the bag had no room. */
  overflowCount: number;
}

const selectBagQuery = api.endpoints.getBag.select();

export function selectServerBag(state: RootState): BagResponse | undefined {
  return selectBagQuery(state).data;
}

/** Until the first bag arrives its limit is unknown, and the server rejects any excess. */
function selectCapacity(state: RootState): number {
  return selectServerBag(state)?.max_items ?? MAX_QUEUED_OPERATIONS;
}

export function includesItem(
  items: BagItemRequest[],
  item: BagItemRequest,
): boolean {
  return items.some(other => isSameItem(other, item));
}

/** Removes first and then appends, as the server does. The result can exceed the bag's capacity. */
export function applyOperations(
  items: BagItemResponse[],
  operations: BagOperation[],
): BagItemResponse[] {
  const listItems = (type: BagOperation['type']) =>
    operations
      .filter(operation => operation.type === type)
      .map(({ item }) => item);
  const removedItems = listItems('remove');
  return [
    ...items.filter(item => !includesItem(removedItems, item)),
    ...listItems('add').filter(item => !includesItem(items, item)),
  ];
}

export const selectBagItems = createSelector(
  [selectServerBag, selectBagOperations, selectCapacity],
  // Another phone can fill the bag while additions are queued on this one.
  (bag, operations, capacity) =>
    applyOperations(bag?.items ?? [], operations).slice(0, capacity),
);

export const selectBag = createSelector(
  [selectServerBag, selectBagItems],
  (bag, items): BagResponse | undefined => bag && { ...bag, items },
);

export function selectIsInBag(state: RootState, item: BagItemRequest): boolean {
  return includesItem(selectBagItems(state), item);
}

function queueOperations(
  type: BagOperation['type'],
  items: BagItemResponse[],
): AppThunk {
  return (dispatch, getState) => {
    const serverItems = selectServerBag(getState())?.items ?? [];
    for (const item of items) {
      const wasOnServer = includesItem(serverItems, item);
      dispatch(operationQueued({ type, item, wasOnServer }));
    }
  };
}

/** Adds those of `items` that are not in the bag, in order and as far as they fit. */
export function addToBag(items: BagItemResponse[]): AppThunk<AdditionResult> {
  return (dispatch, getState) => {
    const state = getState();
    const newItems = items.filter(item => !selectIsInBag(state, item));
    const freeCount = selectCapacity(state) - selectBagItems(state).length;
    const addedItems = newItems.slice(0, freeCount);
    dispatch(queueOperations('add', addedItems));
    return {
      addedCount: addedItems.length,
      overflowCount: newItems.length - addedItems.length,
    };
  };
}

export function removeFromBag(items: BagItemResponse[]): AppThunk {
  return queueOperations('remove', items);
}
