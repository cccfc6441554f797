/** Infinite queries for the cursor-paged lists, which the generator cannot produce. */
import type { InfiniteData } from '@reduxjs/toolkit/query/react';

import type {
  ListBookingsApiResponse,
  ListHelpMessagesApiResponse,
  ListLooksApiArg,
  ListLooksApiResponse,
  ListRedemptionsApiResponse,
  ListReferralsApiResponse,
  ListRewardsApiResponse,
} from './generated';
import { taggedApi } from './tags';

type Cursor = string | null;

function definePagedQuery(url: string) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page: { next_cursor: Cursor }) => page.next_cursor,
    },
    query: ({
      queryArg,
      pageParam,
    }: {
      queryArg: object | void;
      pageParam: Cursor;
    }) => ({
      url,
      params: { ...queryArg, cursor: pageParam },
    }),
  };
}

export const api = taggedApi.injectEndpoints({
  endpoints: build => ({
    listLookPages: build.infiniteQuery<
      ListLooksApiResponse,
      Omit<ListLooksApiArg, 'cursor'>,
      Cursor
    >({
      ...definePagedQuery('/looks'),
      providesTags: (_result, _error, { child }) => [
        { type: 'Looks', id: child },
      ],
    }),
    listBookingPages: build.infiniteQuery<
      ListBookingsApiResponse,
      void,
      Cursor
    >({
      ...definePagedQuery('/bookings'),
      providesTags: ['Bookings'],
    }),
    listRewardPages: build.infiniteQuery<ListRewardsApiResponse, void, Cursor>({
      ...definePagedQuery('/rewards'),
      providesTags: ['Rewards'],
    }),
    listRedemptionPages: build.infiniteQuery<
      ListRedemptionsApiResponse,
      void,
      Cursor
    >({
      ...definePagedQuery('/gift-redemptions'),
      providesTags: ['Redemptions'],
    }),
    listReferralPages: build.infiniteQuery<
      ListReferralsApiResponse,
      void,
      Cursor
    >(definePagedQuery('/referrals')),
    listHelpMessagePages: build.infiniteQuery<
      ListHelpMessagesApiResponse,
      void,
      Cursor
    >({
      ...definePagedQuery('/help/messages'),
      providesTags: ['HelpMessages'],
    }),
  }),
});

export function flattenPages<Item>(
  data: InfiniteData<{ items: Item[] }, Cursor>,
): Item[] {
  return data.pages.flatMap(page => page.items);
}
