import { useCallback } from 'react';

import { api, useGetBagQuery, type BagResponse } from '../store/api';
import { selectBag, selectBagItems } from '../store/bag';
import { flushBagQueue } from '../store/bagSync';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** `currentData` includes the queued edits, so its `version` is not one to book with; see `useFlushBag`. */
export function useBag() {
  const { error, fulfilledTimeStamp, isFetching, requestId, refetch } =
    useGetBagQuery();
  const currentData = useAppSelector(selectBag);
  return {
    currentData,
    error,
    fulfilledTimeStamp,
    isFetching,
    requestId,
    refetch,
  };
}

export function useBagCount(): number {
  api.endpoints.getBag.useQuerySubscription();
  return useAppSelector(state => selectBagItems(state).length);
}

/** The returned function sends the queued edits and resolves with the server's bag, or rejects with an ApiError. */
export function useFlushBag(): () => Promise<BagResponse> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(flushBagQueue()), [dispatch]);
}
