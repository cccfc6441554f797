import Check from 'lucide-react-native/icons/check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, Stack, Text } from '../../components/design-system';
import { BounceIn } from '../../components/features/BounceIn';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BookingStatus, RiderBookingResponse } from '../../store/api';
import { findStatusTime, getBookingStage } from '../../utils/bookings';
import { formatTime } from '../../utils/dates';
import { formatInteger, formatPaise } from '../../utils/money';
import { joinDetails } from '../../utils/text';

interface PaidCardProps {
  booking: RiderBookingResponse;
  amountPaise: number;
}

export function PaidCard({ booking, amountPaise }: PaidCardProps) {
  const { t } = useTranslation();
  const amount = formatPaise(amountPaise);
  const time = formatTransitionTime(booking, 'paid');
  const coinCount = booking.payment_request?.coins_used ?? 0;
  useAnnouncement(t('rider.result.paid'), amount);

  return (
    <Card
      variant="success"
      padding="xxxl"
      gap="lg"
      align="center"
      testID="rider-paid"
    >
      <BounceIn>
        <IconTile
          icon={Check}
          variant="circle"
          color="textInverse"
          background="success"
        />
      </BounceIn>
      <Stack gap="xxs">
        <Text role="heading" variant="amount" color="success" align="center">
          {t('rider.result.paid')}
        </Text>
        <Text variant="heading" color="success" align="center">
          {t('rider.result.paidAt', { amount, time })}
        </Text>
        <Text variant="small" color="success" align="center">
          {joinDetails(
            t('rider.result.keptCount', { count: booking.kept_count }),
            coinCount > 0 &&
              t('rider.result.coinsUsed', {
                count: coinCount,
                coins: formatInteger(coinCount),
              }),
          )}
        </Text>
      </Stack>
    </Card>
  );
}

export function NotChargedCard({ booking }: { booking: RiderBookingResponse }) {
  const { t } = useTranslation();
  const title = t(`orders.status.${getBookingStage(booking)}`);
  const time = formatTransitionTime(booking, 'closed');
  useAnnouncement(t('rider.result.closed'), title);

  return (
    <Card padding="xxxl" gap="lg" align="center" testID="rider-not-charged">
      <IconTile
        icon={booking.close_reason === 'no_show' ? DoorClosed : Undo2}
        variant="circle"
        background="background"
      />
      <Stack gap="xxs">
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        <Text variant="heading" align="center">
          {t('rider.result.closedAt', { time })}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {t('rider.result.notCharged')}
        </Text>
      </Stack>
    </Card>
  );
}

function formatTransitionTime(
  booking: RiderBookingResponse,
  status: BookingStatus,
): string | undefined {
  const time = findStatusTime(booking, status);
  return time && formatTime(time);
}
