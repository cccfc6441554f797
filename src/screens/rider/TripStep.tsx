import { useTranslation } from 'react-i18next';

import { Button } from '../../components/design-system';
import { Banner, OfflineBanner } from '../../components/feedback';
import { ActionBar, ScreenContent } from '../../components/layout';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  useRecordArrivalMutation,
  type RiderBookingResponse,
} from '../../store/api';
import { formatDate, formatSlot } from '../../utils/dates';
import { describeError } from '../../utils/errors';
import { AddressCard } from './AddressCard';
import { PieceList } from './PieceList';
import { StartTripButton } from './StartTripButton';
import { useServerToday } from './useServerToday';

/** The trial before the rider arrives. */
export function TripStep({ booking }: { booking: RiderBookingResponse }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [recordArrival, { isLoading }] = useRecordArrivalMutation();

  async function handleArrival() {
    const { error } = await recordArrival({ bookingId: booking.id });
    if (error) {
      showSnackbar(describeError(error));
    }
  }

  return (
    <>
      <ScreenContent>
        <OfflineBanner />
        <SlotNotice booking={booking} />
        {booking.contact && (
          <AddressCard booking={booking} contact={booking.contact} />
        )}
        <PieceList title={t('rider.trip.packingList')} items={booking.items} />
      </ScreenContent>
      <ActionBar>
        {booking.status === 'booked' ? (
          <StartTripButton booking={booking} />
        ) : (
          <Button
            label={t('rider.trip.arrived')}
            isLoading={isLoading}
            onPress={handleArrival}
            testID="rider-arrived"
          />
        )}
      </ActionBar>
    </>
  );
}

function SlotNotice({ booking }: { booking: RiderBookingResponse }) {
  const { t } = useTranslation();
  const today = useServerToday();
  const { slot } = booking;

  if (booking.is_overdue) {
    return (
      <Banner
        title={t('rider.trip.overdue.title', { slot: formatSlot(slot) })}
        message={t('rider.trip.overdue.message')}
      />
    );
  }
  if (booking.status === 'booked' && slot.date !== today) {
    return (
      <Banner
        tone="neutral"
        title={t('rider.trip.bookedFor', { date: formatDate(slot.date) })}
      />
    );
  }
  return null;
}
