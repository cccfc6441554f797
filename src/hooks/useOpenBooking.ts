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
  const [subscribeToBooking] =
    api.endpoints.getBooking.useLazyQuerySubscription();
  // The first change subscribes (`true` prefers the cache) and later ones refetch the query, whose
  // result replaces the booking in the list. A prefetch would lose a change during its request.
  useBookingEvents(booking, bookingId =>
    subscribeToBooking({ bookingId }, true),
  );
  return booking;
}
