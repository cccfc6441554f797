import { api, type BookingSummaryResponse } from '../store/api';

/** The parent's open booking. Undefined while loading and when there is none. */
export function useOpenBooking(): BookingSummaryResponse | undefined {
  const { data } = api.useListBookingPagesInfiniteQuery();
  return data?.pages[0]?.items.find(booking => booking.is_open);
}
