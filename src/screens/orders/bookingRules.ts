import type { BookingResponse, BookingSummaryResponse } from '../../store/api';
import { type BookingStage, getBookingStage } from '../../utils/bookings';

const STAGES_WITHOUT_TRY_ON: BookingStage[] = [
  'booked',
  'dispatched',
  'cancelled',
  'no_show',
];

export function isRiderAtDoor({ status }: BookingSummaryResponse): boolean {
  return status === 'arrived' || status === 'awaiting_payment';
}

export function hasTryOnStarted(booking: BookingSummaryResponse): boolean {
  return !STAGES_WITHOUT_TRY_ON.includes(getBookingStage(booking));
}

export function canHavePayments({ status }: BookingSummaryResponse): boolean {
  return !['booked', 'dispatched', 'cancelled'].includes(status);
}

/** The server accepts feedback once the trial is over, for a piece that was tried on and returned. */
export function canGiveFitFeedback(booking: BookingResponse): boolean {
  return (
    !booking.is_open &&
    hasTryOnStarted(booking) &&
    booking.items.some(item => item.outcome === 'returned')
  );
}
