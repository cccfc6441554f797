/**
 * The last successful result of each query that the app shows offline. RTK Query evicts an entry
 * that no screen uses, so the results are copied to this persisted slice. When a request starts
 * for an empty entry, the copy fills it until the response arrives.
 */
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query/react';

import {
  api,
  type GetLookApiArg,
  type GetRiderBookingApiArg,
  type ListLooksApiArg,
} from './api';
import type { AppThunk, StartListening } from './types';

/** The endpoints to save, and how many of their most recently used results. */
export const MAX_SAVED_RESULTS = {
  getBag: 1,
  getBooking: 10,
  getLook: 60,
  getProfile: 1,
  getRiderBooking: 30,
  getShop: 1,
  getSizeSuggestion: 10,
  listAddresses: 1,
  listBookingPages: 1,
  listChildren: 1,
  listLookPages: 24,
  listOccasions: 1,
  listOffers: 1,
  listRiderBookings: 1,
  listSizes: 1,
} satisfies Partial<Record<keyof typeof api.endpoints, number>>;

export const MAX_SAVED_PAGES = 2;

type SavedEndpointName = keyof typeof MAX_SAVED_RESULTS;

interface SavedQuery {
  cacheKey: string;
  endpointName: SavedEndpointName;
  arg: unknown;
  data: unknown;
}

/** Most recently used first. */
type SavedQueriesState = Partial<Record<SavedEndpointName, SavedQuery[]>>;

const initialState: SavedQueriesState = {};

export const savedQueriesSlice = createSlice({
  name: 'savedQueries',
  initialState,
  reducers: {
    querySaved(state, { payload: query }: PayloadAction<SavedQuery>) {
      const { cacheKey, endpointName } = query;
      const otherQueries =
        state[endpointName]?.filter(saved => saved.cacheKey !== cacheKey) ?? [];
      state[endpointName] = [query, ...otherQueries].slice(
        0,
        MAX_SAVED_RESULTS[endpointName],
      );
    },
  },
  extraReducers: builder => {
    // Looks that matched a child's previous size or age must not be offered again.
    builder.addMatcher(
      isAnyOf(
        api.endpoints.updateChild.matchFulfilled,
        api.endpoints.deleteChild.matchFulfilled,
      ),
      (state, { meta }) => {
        const isForOtherChild = ({ arg }: SavedQuery) =>
          (arg as GetLookApiArg | ListLooksApiArg).child !==
          meta.arg.originalArgs.childId;
        state.getLook = state.getLook?.filter(isForOtherChild);
        state.listLookPages = state.listLookPages?.filter(isForOtherChild);
      },
    );
    // A rider keeps a parent's phone and address only while the trial is theirs and unfinished.
    builder.addMatcher(
      api.endpoints.listRiderBookings.matchFulfilled,
      (state, { payload }) => {
        const unfinishedIds = payload.items
          .filter(({ contact }) => contact)
          .map(({ id }) => id);
        state.getRiderBooking = state.getRiderBooking?.filter(({ arg }) =>
          unfinishedIds.includes((arg as GetRiderBookingApiArg).bookingId),
        );
      },
    );
  },
});

const { querySaved } = savedQueriesSlice.actions;

function isSavedEndpoint(name: string | undefined): name is SavedEndpointName {
  return name !== undefined && name in MAX_SAVED_RESULTS;
}

function isPaged(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isPaged(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_SAVED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_SAVED_PAGES),
  };
}

function restoreQuery(
  endpointName: SavedEndpointName,
  cacheKey: string,
): AppThunk {
  return (dispatch, getState) => {
    const saved = getState().savedQueries[endpointName]?.find(
      query => query.cacheKey === cacheKey,
    );
    if (saved) {
      // `never`: the types cannot express that `arg` and `data` belong to `endpointName`.
      const entry = {
        endpointName,
        arg: saved.arg,
        value: saved.data,
      } as never;
      dispatch(
        api.util.upsertQueryEntries([entry], { keepRequestState: true }),
      );
    }
  };
}

export function addSavedQueryListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.api.queries !== previousState.api.queries,
    effect: (_action, { dispatch, getOriginalState, getState }) => {
      const previousEntries = getOriginalState().api.queries;
      for (const [cacheKey, entry] of Object.entries(getState().api.queries)) {
        const { endpointName, originalArgs: arg, data, status } = entry ?? {};
        const previousEntry = previousEntries[cacheKey];
        if (entry === previousEntry || !isSavedEndpoint(endpointName)) {
          continue;
        }
        if (data === undefined) {
          dispatch(restoreQuery(endpointName, cacheKey));
        } else if (status === 'fulfilled' || data !== previousEntry?.data) {
          dispatch(
            querySaved({
              cacheKey,
              endpointName,
              arg,
              data: truncatePages(data),
            }),
          );
        }
      }
    },
  });
}
