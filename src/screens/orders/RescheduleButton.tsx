import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Stack } from '../../components/design-system';
import { isSlotError, SlotPicker } from '../../components/features/SlotPicker';
import { ErrorBanner } from '../../components/feedback';
import { useSlotSelection } from '../../hooks/useSlotSelection';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  useRescheduleBookingMutation,
  type BookingResponse,
  type SlotResponse,
} from '../../store/api';
import { formatSlot } from '../../utils/dates';
import { describeError, getErrorCode } from '../../utils/errors';

export function RescheduleButton({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  // The sheet is mounted on demand, so that it loads slots only while it is open.
  const [isSheetMounted, setIsSheetMounted] = useState(false);

  return (
    <>
      <Button
        label={t('orders.reschedule.action')}
        icon={CalendarDays}
        variant="outline"
        onPress={() => setIsSheetMounted(true)}
        testID="booking-reschedule"
      />
      {isSheetMounted && (
        <RescheduleSheet
          booking={booking}
          onClosed={() => setIsSheetMounted(false)}
        />
      )}
    </>
  );
}

interface RescheduleSheetProps {
  booking: BookingResponse;
  onClosed: () => void;
}

function RescheduleSheet({ booking, onClosed }: RescheduleSheetProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isVisible, setIsVisible] = useState(true);
  const [rescheduleBooking, { error, isLoading, reset }] =
    useRescheduleBookingMutation();
  const selection = useSlotSelection(
    booking.is_overdue ? undefined : booking.slot.date,
  );
  const { selectedSlot } = selection;

  async function moveBooking(slot: SlotResponse) {
    const result = await rescheduleBooking({
      bookingId: booking.id,
      rescheduleRequest: { slot_id: slot.id },
    });
    if (result.data) {
      setIsVisible(false);
      showSnackbar({
        title: t('orders.reschedule.done', { slot: formatSlot(slot) }),
      });
    } else if (getErrorCode(result.error) === 'booking_status_conflict') {
      setIsVisible(false);
      showSnackbar(describeError(result.error));
    }
  }

  function dismissSheet() {
    // A pending request reports its failure in the sheet.
    if (!isLoading) {
      setIsVisible(false);
    }
  }

  function clearError() {
    // Resetting a pending mutation would enable the button again.
    if (error) {
      reset();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('orders.reschedule.title')}
      subtitle={t('orders.reschedule.subtitle', { count: booking.item_count })}
      onClose={dismissSheet}
      onClosed={onClosed}
      footer={
        <>
          <ErrorBanner error={isSlotError(error) ? undefined : error} />
          <Button
            label={
              selectedSlot
                ? t('orders.reschedule.confirm', {
                    slot: formatSlot(selectedSlot),
                  })
                : t('orders.reschedule.noSlot')
            }
            isDisabled={!selectedSlot}
            isLoading={isLoading}
            onPress={() => selectedSlot && moveBooking(selectedSlot)}
            testID="reschedule-confirm"
          />
        </>
      }
      testID="reschedule-sheet"
    >
      <Stack paddingBottom="sm">
        <SlotPicker
          selection={selection}
          currentSlotId={booking.slot.id}
          error={isSlotError(error) ? error : undefined}
          onChange={clearError}
        />
      </Stack>
    </BottomSheet>
  );
}
