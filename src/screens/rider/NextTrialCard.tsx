import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import {
  Button,
  Card,
  Row,
  ScalingPressable,
  SideArtwork,
  Stack,
  Text,
} from '../../components/design-system';
import { BookingStatusChip } from '../../components/features/BookingStatusChip';
import type { RiderBookingSummaryResponse } from '../../store/api';
import { formatShortAddress } from '../../utils/addresses';
import { formatDate, formatTimeRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { getTrialName } from './getTrialName';
import { StartTripButton } from './StartTripButton';

const MAX_ARTWORK_SIZE = 108;

interface NextTrialCardProps {
  booking: RiderBookingSummaryResponse;
  today: string;
}

export function NextTrialCard({ booking, today }: NextTrialCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contact, slot } = booking;
  const isBooked = booking.status === 'booked';

  function openTrial() {
    navigation.navigate('TrialRun', { bookingId: booking.id });
  }

  return (
    <Card variant="dark" gap="lg" testID="rider-next-trial">
      <ScalingPressable onPress={openTrial}>
        <Row gap="xs">
          <Stack flex={1}>
            {isBooked && !booking.is_overdue ? (
              <Text variant="small" color="textInverseSecondary">
                {t('rider.today.nextTrial')}
              </Text>
            ) : (
              <Stack align="flex-start" paddingBottom="xs">
                <BookingStatusChip booking={booking} isForRider />
              </Stack>
            )}
            <Text variant="display" color="textInverse">
              {formatTimeRange(slot.start, slot.end)}
            </Text>
            <Stack paddingTop="tight">
              <Text variant="label" color="textInverse">
                {joinDetails(
                  slot.date !== today && formatDate(slot.date),
                  getTrialName(booking),
                  t('common.pieceCount', { count: booking.item_count }),
                )}
              </Text>
              {contact && (
                <Text
                  variant="small"
                  color="textInverseSecondary"
                  numberOfLines={3}
                >
                  {formatShortAddress(contact.address)}
                </Text>
              )}
            </Stack>
          </Stack>
          <SideArtwork image={images.rider} maxSize={MAX_ARTWORK_SIZE} />
        </Row>
      </ScalingPressable>
      {isBooked ? (
        <StartTripButton
          booking={booking}
          variant="light"
          onStarted={openTrial}
        />
      ) : (
        <Button
          label={t('rider.today.openTrial')}
          variant="light"
          onPress={openTrial}
        />
      )}
    </Card>
  );
}
