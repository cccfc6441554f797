import { isAnyOf } from '@reduxjs/toolkit';

import { api, type RiderBookingResponse } from '../api';
import type { AppThunk, RootState, StartListening } from '../types';
import { refetchIfPending, replaceItem, UPSERT_OPTIONS } from './operations';

const { endpoints } = api;
const { updateQueryData, upsertQueryEntries } = api.util;

const isRiderBookingSaved = isAnyOf(
  endpoints.startTrip.matchFulfilled,
  endpoints.recordArrival.matchFulfilled,
  endpoints.setItemOutcome.matchFulfilled,
  endpoints.closeTrial.matchFulfilled,
);

function updateRiderBookingList(booking: RiderBookingResponse) {
  return updateQueryData('listRiderBookings', undefined, list =>
    replaceItem(list, booking),
  );
}

function selectRiderBooking(state: RootState, bookingId: string) {
  return endpoints.getRiderBooking.select({ bookingId })(state).data;
}

function cacheRiderBooking(booking: RiderBookingResponse): AppThunk {
  return dispatch => {
    const arg = { bookingId: booking.id };
    dispatch(
      upsertQueryEntries(
        [{ endpointName: 'getRiderBooking', arg, value: booking }],
        UPSERT_OPTIONS,
      ),
    );
    dispatch(updateRiderBookingList(booking));
    dispatch(refetchIfPending('listRiderBookings'));
  };
}

export function addRiderListeners(startListening: StartListening): void {
  startListening({
    matcher: isRiderBookingSaved,
    effect: ({ payload: booking }, { dispatch }) => {
      dispatch(cacheRiderBooking(booking));
    },
  });
  startListening({
    matcher: endpoints.getRiderBooking.matchFulfilled,
    effect: ({ payload }, { dispatch, getState }) => {
      // Not the action's payload, which the cache ignores if it predates a mutation.
      const booking = selectRiderBooking(getState(), payload.id);
      if (booking) {
        dispatch(updateRiderBookingList(booking));
      }
    },
  });
  startListening({
    matcher: endpoints.createPaymentRequest.matchFulfilled,
    effect: ({ meta, payload: paymentRequest }, { dispatch, getState }) => {
      const { bookingId } = meta.arg.originalArgs;
      const booking = selectRiderBooking(getState(), bookingId);
      if (booking) {
        dispatch(
          cacheRiderBooking({
            ...booking,
            status: 'awaiting_payment',
            payment_request: paymentRequest,
          }),
        );
      }
    },
  });
}
