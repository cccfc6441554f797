import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLiveOpenBooking } from '../../hooks/useOpenBooking';
import { usePendingPayment } from '../../hooks/usePendingPayment';
import type { BookingSummaryResponse } from '../../store/api';
import { describeTrial, type TrialDescription } from '../../utils/bookings';
import { TrialCard } from '../design-system';

/** Renders nothing without an open booking. */
export function OpenTrialCard() {
  const { t } = useTranslation();
  const booking = useLiveOpenBooking();

  if (!booking) {
    return null;
  }
  if (booking.status === 'awaiting_payment') {
    return <AwaitingPaymentCard booking={booking} />;
  }
  if (booking.status === 'booked' && !booking.is_overdue) {
    const { rider_name: rider, item_count: count } = booking;
    const detail = rider
      ? t('orders.riderBrings', { rider, count })
      : t('orders.weBring', { count });
    return <BookingCard booking={booking} detail={detail} />;
  }
  return <BookingCard booking={booking} />;
}

/** Verifies a payment during which the app was closed. */
function AwaitingPaymentCard({ booking }: { booking: BookingSummaryResponse }) {
  const { t } = useTranslation();
  const { status } = usePendingPayment(booking.id);

  return status === 'in_progress' ? (
    <BookingCard
      booking={booking}
      title={t('orders.paymentInProgress.title')}
      detail={t('orders.paymentInProgress.detail')}
    />
  ) : (
    <BookingCard booking={booking} />
  );
}

interface BookingCardProps extends Partial<TrialDescription> {
  booking: BookingSummaryResponse;
}

function BookingCard({ booking, ...textOverrides }: BookingCardProps) {
  const navigation = useNavigation();
  return (
    <TrialCard
      {...describeTrial(booking)}
      {...textOverrides}
      onPress={() =>
        navigation.navigate('BookingDetail', { bookingId: booking.id })
      }
      testID="open-trial-card"
    />
  );
}
