import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  AdaptiveRow,
  Card,
  Stack,
  Text,
  ThumbnailStrip,
} from '../../components/design-system';
import { BookingStatusChip } from '../../components/features/BookingStatusChip';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { BookingSummaryResponse } from '../../store/api';
import { formatBookingNumber, formatSlotTitle } from '../../utils/bookings';
import { formatDate } from '../../utils/dates';
import { formatPaise } from '../../utils/money';
import { joinDetails } from '../../utils/text';

export function OrderCard({ booking }: { booking: BookingSummaryResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const hasThumbnails = booking.is_open || booking.paid_amount_paise !== null;

  return (
    <Card
      variant="outlined"
      gap="md"
      onPress={() =>
        navigation.navigate('BookingDetail', { bookingId: booking.id })
      }
      testID="order-card"
    >
      <Stack>
        <AdaptiveRow gap="sm" align="flex-start">
          <Text variant="heading">
            {booking.is_open
              ? formatSlotTitle(booking.slot)
              : formatDate(booking.slot.date)}
          </Text>
          <BookingStatusChip booking={booking} />
        </AdaptiveRow>
        <Text variant="small" color="textSecondary">
          {formatOrderSummary(booking, t)}
        </Text>
      </Stack>
      {hasThumbnails && (
        <ThumbnailStrip imageUrls={booking.images.map(getMediaUrl)} />
      )}
    </Card>
  );
}

function formatOrderSummary(
  booking: BookingSummaryResponse,
  t: TFunction,
): string {
  const pieces = t('common.pieceCount', { count: booking.item_count });
  if (booking.is_open) {
    return joinDetails(formatBookingNumber(booking.booking_number), pieces);
  }
  if (booking.paid_amount_paise === null) {
    return joinDetails(pieces, t('orders.noCharge'));
  }
  return joinDetails(
    t('orders.keptOfTotal', {
      keptCount: booking.kept_count,
      itemCount: booking.item_count,
    }),
    t('orders.amountPaid', { amount: formatPaise(booking.paid_amount_paise) }),
  );
}
