import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';

import { IconButton, Stack } from '../../components/design-system';
import { PaymentNotice } from '../../components/features/PaymentNotice';
import { OfflineBanner, QueryView } from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useBookingEvents } from '../../hooks/useBookingEvents';
import { api, useGetBookingQuery } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import type { ScreenProps } from '../../types/navigation';
import { formatBookingNumber } from '../../utils/bookings';
import { BookingActions } from './BookingActions';
import { BookingContents } from './BookingContents';
import { BookingProgress } from './BookingProgress';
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
          <>
            <ScreenContent
              gap="none"
              onRefresh={refreshBooking}
              testID="booking-content"
            >
              <Stack gap="md">
                <OfflineBanner
                  detail={
                    booking.is_open ? t('orders.detail.offline') : undefined
                  }
                />
                <BookingStatusCard booking={booking} />
                <PaymentNotice booking={booking} />
                <BookingProgress booking={booking} />
              </Stack>
              <BookingContents booking={booking} />
            </ScreenContent>
            <BookingActions booking={booking} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
