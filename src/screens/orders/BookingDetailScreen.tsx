import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';

import { IconButton, Stack } from '../../components/design-system';
import { PaymentNotice } from '../../components/features/PaymentNotice';
import { OfflineBanner, QueryView } from '../../components/feedback';
import {
  type RefreshHandler,
  ScreenContent,
  ScreenLayout,
} from '../../components/layout';
import { useBookingEvents } from '../../hooks/useBookingEvents';
import { usePendingPayment } from '../../hooks/usePendingPayment';
import { api, type BookingResponse, useGetBookingQuery } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import type { ScreenProps } from '../../types/navigation';
import { formatBookingNumber } from '../../utils/bookings';
import { BookingActions } from './BookingActions';
import { BookingContents } from './BookingContents';
import { BookingProgress } from './BookingProgress';
import { canHavePayments } from './bookingRules';
import { BookingStatusCard } from './BookingStatusCard';
import { BookingDetailSkeleton } from './skeletons';

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bookingId } = route.params;
  const query = useGetBookingQuery({ bookingId });
  useBookingEvents(query.currentData);

  function refreshBooking() {
    dispatch(api.util.invalidateTags(['PaymentAttempts']));
    return query.refetch();
  }

  return (
    <ScreenLayout
      title={t('orders.detail.title')}
      caption={
        query.currentData &&
        formatBookingNumber(query.currentData.booking_number)
      }
      right={
        <IconButton
          icon={CircleQuestionMark}
          label={t('orders.detail.help')}
          onPress={() => navigation.navigate('Help', { bookingId })}
          testID="booking-help"
        />
      }
      testID="booking-detail-screen"
    >
      <QueryView
        query={query}
        skeleton={<BookingDetailSkeleton />}
        errorTitle={t('orders.detail.loadFailed')}
      >
        {booking => (
          <BookingDetail booking={booking} onRefresh={refreshBooking} />
        )}
      </QueryView>
    </ScreenLayout>
  );
}

interface BookingDetailProps {
  booking: BookingResponse;
  onRefresh: RefreshHandler;
}

function BookingDetail({ booking, onRefresh }: BookingDetailProps) {
  const { t } = useTranslation();
  const payment = usePendingPayment(
    canHavePayments(booking) ? booking.id : undefined,
  );
  const unconfirmedAttempt =
    booking.status === 'awaiting_payment' && payment.isUnconfirmed
      ? payment.attempt
      : undefined;

  return (
    <>
      <ScreenContent gap="none" onRefresh={onRefresh} testID="booking-content">
        <Stack gap="md">
          <OfflineBanner
            detail={booking.is_open ? t('orders.detail.offline') : undefined}
          />
          <BookingStatusCard
            booking={booking}
            isPaymentUnconfirmed={unconfirmedAttempt !== undefined}
          />
          <PaymentNotice booking={booking} payment={payment} />
          <BookingProgress booking={booking} />
        </Stack>
        <BookingContents booking={booking} />
      </ScreenContent>
      <BookingActions
        booking={booking}
        unconfirmedAttempt={unconfirmedAttempt}
      />
    </>
  );
}
