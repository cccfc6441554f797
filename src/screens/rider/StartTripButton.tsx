import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Dialog,
  type ButtonProps,
} from '../../components/design-system';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  useStartTripMutation,
  type RiderBookingSummaryResponse,
} from '../../store/api';
import { formatDate } from '../../utils/dates';
import { describeError } from '../../utils/errors';
import { useServerToday } from './useServerToday';

interface StartTripButtonProps extends Pick<ButtonProps, 'variant'> {
  booking: RiderBookingSummaryResponse;
  onStarted?: () => void;
}

/** Asks first if the trial is not today's, because a started trip cannot be undone. */
export function StartTripButton({
  booking,
  variant,
  onStarted,
}: StartTripButtonProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const isToday = booking.slot.date === useServerToday();
  const [startTrip, { isLoading }] = useStartTripMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleStart() {
    setIsConfirming(false);
    const { error } = await startTrip({ bookingId: booking.id });
    if (error) {
      showSnackbar(describeError(error));
    } else {
      onStarted?.();
    }
  }

  return (
    <>
      <Button
        label={t('rider.trip.start')}
        icon={Navigation}
        variant={variant}
        isLoading={isLoading}
        onPress={isToday ? handleStart : () => setIsConfirming(true)}
        testID="rider-start-trip"
      />
      <Dialog
        isVisible={isConfirming}
        title={t('rider.trip.otherDay.title')}
        message={t('rider.trip.otherDay.message', {
          date: formatDate(booking.slot.date),
        })}
        cancelLabel={t('common.notNow')}
        onCancel={() => setIsConfirming(false)}
        confirmLabel={t('rider.trip.start')}
        onConfirm={handleStart}
        testID="rider-other-day-dialog"
      />
    </>
  );
}
