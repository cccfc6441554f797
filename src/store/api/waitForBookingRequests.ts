import type { AppThunk } from '../types';
import { baseApi } from './baseApi';

/** Resolves when the requests for `bookingId` that are pending now have ended. */
export function waitForBookingRequests(
  bookingId: string,
): AppThunk<Promise<unknown>> {
  const isForBooking = (args: unknown) =>
    (args as { bookingId?: string } | undefined)?.bookingId === bookingId;

  return dispatch => {
    const queries = dispatch(baseApi.util.getRunningQueriesThunk());
    const mutations = dispatch(baseApi.util.getRunningMutationsThunk());
    return Promise.all([
      ...queries.filter(({ arg }) => isForBooking(arg)),
      ...mutations.filter(({ arg }) => isForBooking(arg.originalArgs)),
    ]);
  };
}
