import { isAnyOf } from '@reduxjs/toolkit';

import { api, type RiderBookingResponse } from '../api';
import type { StartListening } from '../types';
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

export function addRiderListeners(startListening: StartListening): void {
  startListening({
    matcher: isRiderBookingSaved,
    effect: ({ payload: booking }, { dispatch }) => {
      const arg = { bookingId: booking.id };
      dispatch(
        upsertQueryEntries(
          [{ endpointName: 'getRiderBooking', arg, value: booking }],
          UPSERT_OPTIONS,
        ),
      );
      dispatch(updateRiderBookingList(booking));
      dispatch(refetchIfPending('listRiderBookings'));
    },
  });
  startListening({
    matcher: endpoints.getRiderBooking.matchFulfilled,
    effect: ({ meta }, { dispatch, getState }) => {
      const booking = endpoints.getRiderBooking.select(meta.arg.originalArgs)(
        getState(),
      ).data;
      if (booking) {
        dispatch(updateRiderBookingList(booking));
      }
    },
  });
  startListening({
    matcher: endpoints.createPaymentRequest.matchFulfilled,
    effect: ({ meta, payload: paymentRequest }, { dispatch }) => {
      dispatch(
        updateQueryData('getRiderBooking', meta.arg.originalArgs, booking => {
          booking.status = 'awaiting_payment';
          booking.payment_request = paymentRequest;
        }),
      );
    },
  });
}
