import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBookingEvents } from '../../hooks/useBookingEvents';
import { useOpenBooking } from '../../hooks/useOpenBooking';
import {
  useGetBookingQuery,
  type BookingSummaryResponse,
} from '../../store/api';
import { describeTrial } from '../../utils/bookings';
import { TrialCard } from '../design-system';

/** Renders nothing without an open booking. */
export function OpenTrialCard() {
  const booking = useOpenBooking();
  return booking ? <LiveTrialCard booking={booking} /> : null;
}

function LiveTrialCard({ booking }: { booking: BookingSummaryResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // An event refetches this query, and its result replaces `booking` in the list.
  useGetBookingQuery({ bookingId: booking.id });
  useBookingEvents(booking);

  const description = describeTrial(booking);
  const isUpcoming = booking.status === 'booked' && !booking.is_overdue;
  const upcomingDetail = booking.rider_name
    ? t('orders.riderBrings', {
        rider: booking.rider_name,
        count: booking.item_count,
      })
    : t('orders.weBring', { count: booking.item_count });

  return (
    <TrialCard
      {...description}
      detail={isUpcoming ? upcomingDetail : description.detail}
      onPress={() =>
        navigation.navigate('BookingDetail', { bookingId: booking.id })
      }
      testID="open-trial-card"
    />
  );
}
