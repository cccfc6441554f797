import { isAnyOf } from '@reduxjs/toolkit';

import {
  api,
  waitForBookingRequests,
  type BookingResponse,
  type BookingStatus,
} from '../api';
import type { Tag } from '../api/tags';
import type { StartListening } from '../types';
import {
  refetchIfPending,
  replaceItem,
  UPSERT_OPTIONS,
  upsertItem,
} from './operations';

const { endpoints } = api;
const { invalidateTags, prefetch, updateQueryData, upsertQueryEntries } =
  api.util;

const isBookingSaved = isAnyOf(
  endpoints.createBooking.matchFulfilled,
  endpoints.cancelBooking.matchFulfilled,
  endpoints.rescheduleBooking.matchFulfilled,
);

/** What else changes when the server, not this phone, moves a booking to a status. */
const TAGS_BY_NEW_STATUS: Partial<Record<BookingStatus, Tag[]>> = {
  cancelled: ['Bag'],
  paid: ['PaymentAttempts', 'Profile', 'Rewards'],
  closed: ['PaymentAttempts', 'Profile', 'Rewards'],
};

function updateBookingList(booking: BookingResponse) {
  return updateQueryData('listBookingPages', undefined, ({ pages }) =>
    pages.forEach(page => replaceItem(page, booking)),
  );
}

export function addTrialListeners(startListening: StartListening): void {
  startListening({
    matcher: endpoints.replaceBag.matchFulfilled,
    effect: ({ payload: value }, { dispatch }) => {
      dispatch(
        upsertQueryEntries(
          [{ endpointName: 'getBag', arg: undefined, value }],
          UPSERT_OPTIONS,
        ),
      );
    },
  });
  startListening({
    matcher: endpoints.listSlots.matchFulfilled,
    effect: ({ meta, payload: value }, { dispatch }) => {
      // Selecting a slot of the default day changes the query's argument to that date.
      if (meta.arg.originalArgs.date === undefined) {
        const arg = { date: value.date };
        dispatch(
          upsertQueryEntries([{ endpointName: 'listSlots', arg, value }]),
        );
      }
    },
  });
  startListening({
    matcher: endpoints.createBooking.matchFulfilled,
    effect: ({ payload: booking }, { dispatch }) => {
      dispatch(
        updateQueryData(
          'listBookingPages',
          undefined,
          ({ pages: [firstPage] }) =>
            firstPage && upsertItem(firstPage, booking, 'start'),
        ),
      );
    },
  });
  startListening({
    matcher: isBookingSaved,
    effect: ({ payload: booking }, { dispatch }) => {
      const arg = { bookingId: booking.id };
      dispatch(
        upsertQueryEntries(
          [{ endpointName: 'getBooking', arg, value: booking }],
          UPSERT_OPTIONS,
        ),
      );
      dispatch(updateBookingList(booking));
      dispatch(refetchIfPending('listBookingPages'));
    },
  });
  startListening({
    matcher: endpoints.getBooking.matchFulfilled,
    effect: ({ meta }, { dispatch, getOriginalState, getState }) => {
      const selectBooking = endpoints.getBooking.select(meta.arg.originalArgs);
      const previousBooking = selectBooking(getOriginalState()).data;
      // Not the action's payload, which the cache ignores if it predates a mutation.
      const booking = selectBooking(getState()).data;
      if (!booking || booking === previousBooking) {
        return;
      }
      dispatch(updateBookingList(booking));
      if (previousBooking && previousBooking.status !== booking.status) {
        dispatch(invalidateTags(TAGS_BY_NEW_STATUS[booking.status] ?? []));
      }
    },
  });
  startListening({
    matcher: endpoints.getPaymentRequestByCode.matchFulfilled,
    effect: ({ payload: value }, { dispatch }) => {
      const arg = { requestId: value.id };
      dispatch(
        upsertQueryEntries([{ endpointName: 'getPaymentRequest', arg, value }]),
      );
    },
  });
  startListening({
    matcher: endpoints.verifyPayment.matchFulfilled,
    effect: async ({ payload: attempt }, { dispatch, getState }) => {
      if (attempt.status !== 'succeeded') {
        return;
      }
      // The event stream often reports the payment first.
      await dispatch(waitForBookingRequests(attempt.booking_id));
      const arg = { bookingId: attempt.booking_id };
      const booking = endpoints.getBooking.select(arg)(getState()).data;
      if (!booking?.paid_amount_paise) {
        dispatch(invalidateTags([{ type: 'Booking', id: arg.bookingId }]));
        // The list needs the new status even if no screen subscribes to the booking.
        dispatch(prefetch('getBooking', arg));
      }
    },
  });
  startListening({
    matcher: endpoints.setFitFeedback.matchFulfilled,
    effect: ({ meta, payload: value }, { dispatch }) => {
      const arg = { bookingId: meta.arg.originalArgs.bookingId };
      dispatch(
        upsertQueryEntries(
          [{ endpointName: 'listFitFeedback', arg, value }],
          UPSERT_OPTIONS,
        ),
      );
    },
  });
}
