import {
  buildBooking,
  buildBookingItem,
} from '../../../../test/builders/bookings';
import { canGiveFitFeedback } from '../bookingRules';

const items = [buildBookingItem({ outcome: 'returned' })];

it.each([
  ['paid', null, true],
  ['closed', 'completed', true],
  ['closed', 'nothing_kept', true],
  ['closed', 'unpaid', true],
  ['closed', 'no_show', false],
  ['cancelled', null, false],
] as const)(
  'for status %s and close reason %s, fit feedback is allowed: %s',
  (status, closeReason, expected) => {
    const booking = buildBooking({
      status,
      close_reason: closeReason,
      is_open: false,
      items,
    });

    expect(canGiveFitFeedback(booking)).toBe(expected);
  },
);

it('allows no fit feedback while the trial is open', () => {
  expect(
    canGiveFitFeedback(buildBooking({ status: 'awaiting_payment', items })),
  ).toBe(false);
});

it('allows no fit feedback when every piece was kept', () => {
  const booking = buildBooking({
    status: 'paid',
    is_open: false,
    items: [buildBookingItem({ outcome: 'kept' })],
  });

  expect(canGiveFitFeedback(booking)).toBe(false);
});
