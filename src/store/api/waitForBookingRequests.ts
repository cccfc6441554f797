import type { AppThunk } from '../types';
import { api } from './pagedEndpoints';

/** Resolves when the pending requests that fetch or change the booking have ended. */
export function waitForBookingRequests(
  bookingId: string,
): AppThunk<Promise<unknown>> {
  const { getRunningMutationsThunk, getRunningQueryThunk } = api.util;
  return dispatch =>
    Promise.all([
      dispatch(getRunningQueryThunk('getBooking', { bookingId })),
      dispatch(getRunningQueryThunk('getRiderBooking', { bookingId })),
      ...dispatch(getRunningMutationsThunk()).filter(
        ({ arg }) =>
          (arg.originalArgs as { bookingId?: string } | undefined)
            ?.bookingId === bookingId,
      ),
    ]);
}
