import type { RiderBookingSummaryResponse } from '../../store/api';
import { formatBookingNumber } from '../../utils/bookings';

/** The parent's name or, once the server withholds it, the booking number. */
export function getTrialName(booking: RiderBookingSummaryResponse): string {
  return booking.contact?.name ?? formatBookingNumber(booking.booking_number);
}
