import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  DividedList,
  Divider,
  ListRow,
  SectionHeader,
  Stack,
} from '../../components/design-system';
import { BookingStatusChip } from '../../components/features/BookingStatusChip';
import type { RiderBookingSummaryResponse } from '../../store/api';
import { formatShortAddress } from '../../utils/addresses';
import { joinDetails } from '../../utils/text';
import type { ScheduleSection } from './schedule';
import { formatTrialTime, getTrialName } from './trialText';

export function TrialSection({ title, date, bookings }: ScheduleSection) {
  return (
    <Stack paddingTop="xs">
      <SectionHeader title={title} />
      <DividedList>
        {bookings.map(booking => (
          <TrialRow key={booking.id} booking={booking} sectionDate={date} />
        ))}
      </DividedList>
      <Divider />
    </Stack>
  );
}

interface TrialRowProps {
  booking: RiderBookingSummaryResponse;
  sectionDate: string;
}

function TrialRow({ booking, sectionDate }: TrialRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasStatusChip = booking.status !== 'booked' || booking.is_overdue;

  return (
    <ListRow
      title={joinDetails(
        formatTrialTime(booking, sectionDate),
        getTrialName(booking),
      )}
      subtitle={
        booking.contact
          ? formatShortAddress(booking.contact.address)
          : t('orders.keptOfTotal', {
              keptCount: booking.kept_count,
              itemCount: booking.item_count,
            })
      }
      value={
        !hasStatusChip && t('common.pieceCount', { count: booking.item_count })
      }
      trailing={
        hasStatusChip && <BookingStatusChip booking={booking} isForRider />
      }
      onPress={() => navigation.navigate('TrialRun', { bookingId: booking.id })}
      testID="rider-trial-row"
    />
  );
}
