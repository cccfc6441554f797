import type { RiderBookingSummaryResponse } from '../../store/api';
import { formatBookingNumber } from '../../utils/bookings';
import { formatSlot, formatTimeRange } from '../../utils/dates';

/** "4–6 pm" for a slot on `impliedDate`, and otherwise "Tue 12 Jan, 4–6 pm". */
export function formatTrialTime(
  { slot }: RiderBookingSummaryResponse,
  impliedDate: string,
): string {
  return slot.date === impliedDate
    ? formatTimeRange(slot.start, slot.end)
    : formatSlot(slot);
}

/** The parent's name or, once the server withholds it, the booking number. */
export function getTrialName(booking: RiderBookingSummaryResponse): string {
  return booking.contact?.name ?? formatBookingNumber(booking.booking_number);
}
