import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  DividedList,
  ListRow,
  SectionHeader,
  Stack,
} from '../../components/design-system';
import { BookingStatusChip } from '../../components/features/BookingStatusChip';
import type {
  AddressSnapshotResponse,
  RiderBookingSummaryResponse,
} from '../../store/api';
import { formatLocality, formatShortAddress } from '../../utils/addresses';
import { formatSlot, formatTimeRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { getTrialName } from './getTrialName';
import type { ScheduleSection } from './schedule';

/** A longer address is shortened to its locality. */
const MAX_ADDRESS_LENGTH = 48;

export function TrialSection({ title, date, bookings }: ScheduleSection) {
  return (
    <Stack paddingTop="xl">
      <SectionHeader title={title} />
      <DividedList>
        {bookings.map(booking => (
          <TrialRow key={booking.id} booking={booking} sectionDate={date} />
        ))}
      </DividedList>
    </Stack>
  );
}

function formatRowAddress(address: AddressSnapshotResponse): string {
  const text = formatShortAddress(address);
  return text.length > MAX_ADDRESS_LENGTH ? formatLocality(address) : text;
}

interface TrialRowProps {
  booking: RiderBookingSummaryResponse;
  sectionDate: string;
}

function TrialRow({ booking, sectionDate }: TrialRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slot } = booking;
  const time =
    slot.date === sectionDate
      ? formatTimeRange(slot.start, slot.end)
      : formatSlot(slot);
  const hasStatusChip = booking.status !== 'booked' || booking.is_overdue;

  return (
    <ListRow
      title={joinDetails(time, getTrialName(booking))}
      subtitle={
        booking.contact
          ? formatRowAddress(booking.contact.address)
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
