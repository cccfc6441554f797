import { skipToken } from '@reduxjs/toolkit/query/react';

import {
  api,
  useGetBookingQuery,
  type BookingSummaryResponse,
} from '../store/api';
import { useBookingEvents } from './useBookingEvents';

/** The parent's open booking. Undefined while loading and when there is none. */
export function useOpenBooking(): BookingSummaryResponse | undefined {
  const { data } = api.useListBookingPagesInfiniteQuery();
  return data?.pages[0]?.items.find(booking => booking.is_open);
}

/** `useOpenBooking` with live updates while the screen is visible. */
export function useLiveOpenBooking(): BookingSummaryResponse | undefined {
  const booking = useOpenBooking();
  // An event refetches this query, and its result replaces the booking in the list.
  useGetBookingQuery(booking ? { bookingId: booking.id } : skipToken);
  useBookingEvents(booking);
  return booking;
}
