import { api, type BookingSummaryResponse } from '../store/api';
import { useBookingEvents } from './useBookingEvents';

/** The parent's open booking. Undefined while loading and when there is none. */
export function useOpenBooking(): BookingSummaryResponse | undefined {
  const { data } = api.useListBookingPagesInfiniteQuery();
  return data?.pages[0]?.items.find(booking => booking.is_open);
}

/** `useOpenBooking` with live updates while the screen is visible. */
export function useLiveOpenBooking(): BookingSummaryResponse | undefined {
  const booking = useOpenBooking();
  const prefetchBooking = api.usePrefetch('getBooking');
  // The response replaces the booking in the list, which saves a refetch of every loaded page.
  useBookingEvents(booking, bookingId => prefetchBooking({ bookingId }));
  return booking;
}
