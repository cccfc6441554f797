import { useTranslation } from 'react-i18next';

import type { BookingSummaryResponse } from '../../store/api';
import type { Tone } from '../../theme';
import { type BookingStage, getBookingStage } from '../../utils/bookings';
import { StatusChip } from '../design-system';

const TONES: Record<BookingStage | 'overdue', Tone> = {
  booked: 'accent',
  dispatched: 'accent',
  arrived: 'accent',
  awaiting_payment: 'warning',
  paid: 'success',
  completed: 'success',
  nothing_kept: 'neutral',
  no_show: 'neutral',
  unpaid: 'neutral',
  cancelled: 'neutral',
  overdue: 'danger',
};

interface BookingStatusChipProps {
  booking: Pick<
    BookingSummaryResponse,
    'close_reason' | 'is_overdue' | 'status'
  >;
  isForRider?: boolean;
  isOnSurface?: boolean;
}

export function BookingStatusChip({
  booking,
  isForRider,
  isOnSurface,
}: BookingStatusChipProps) {
  const { t } = useTranslation();
  const stage = booking.is_overdue ? 'overdue' : getBookingStage(booking);
  const labelKey = isForRider && stage === 'arrived' ? 'riderArrived' : stage;

  return (
    <StatusChip
      label={t(`orders.status.${labelKey}`)}
      tone={TONES[stage]}
      isOnSurface={isOnSurface}
      testID="booking-status"
    />
  );
}
