import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  IconButton,
} from '../../components/design-system';
import { ErrorBanner, OfflineBanner } from '../../components/feedback';
import {
  useCloseTrialMutation,
  type BookingStatus,
  type RiderBookingResponse,
} from '../../store/api';
import { getFirstName } from '../../utils/text';
import { useContactLinks } from './useContactLinks';
import { useMarkedItems } from './useMarkedItems';
import { useRequestAfterMarks } from './useRequestAfterMarks';

const CLOSABLE_STATUSES: BookingStatus[] = [
  'dispatched',
  'arrived',
  'awaiting_payment',
];

/** Opens the sheet that closes a trial which cannot finish. */
export function CloseEarlyButton({
  booking,
}: {
  booking: RiderBookingResponse;
}) {
  const { t } = useTranslation();
  // A snapshot, so that the sheet keeps its text during its exit animation.
  const [sheetBooking, setSheetBooking] = useState<RiderBookingResponse>();
  const isClosable = CLOSABLE_STATUSES.includes(booking.status);

  return (
    <>
      {isClosable && (
        <IconButton
          icon={Ellipsis}
          label={t('rider.closeEarly.open')}
          onPress={() => setSheetBooking(booking)}
          testID="rider-close-early"
        />
      )}
      {sheetBooking && (
        <CloseEarlySheet
          booking={sheetBooking}
          isClosable={isClosable}
          onClosed={() => setSheetBooking(undefined)}
        />
      )}
    </>
  );
}

interface CloseEarlySheetProps {
  booking: RiderBookingResponse;
  /** Turns false, which hides the sheet, when the trial closes or the parent pays. */
  isClosable: boolean;
  onClosed: () => void;
}

function CloseEarlySheet({
  booking,
  isClosable,
  onClosed,
}: CloseEarlySheetProps) {
  const { t } = useTranslation();
  const { openDialler } = useContactLinks();
  const [isDismissed, setIsDismissed] = useState(false);
  const [closeTrial] = useCloseTrialMutation();
  const closing = useRequestAfterMarks(() =>
    closeTrial({ bookingId: booking.id }).unwrap(),
  );
  const items = useMarkedItems(booking);

  const { contact } = booking;
  const name = contact && getFirstName(contact.name);
  const textKey = `rider.closeEarly.${getSituation()}` as const;

  function getSituation() {
    if (booking.status === 'awaiting_payment') {
      return 'unpaid';
    }
    return items.some(({ outcome }) => outcome !== 'pending')
      ? 'interrupted'
      : 'nobodyHome';
  }

  return (
    <BottomSheet
      isVisible={!isDismissed && isClosable}
      title={t(`${textKey}.title`)}
      subtitle={t('rider.closeEarly.message', {
        advice: t(`${textKey}.advice`, { name }),
        count: items.length,
      })}
      onClose={() => setIsDismissed(!closing.buttonProps.isLoading)}
      onClosed={onClosed}
      footer={
        <>
          <OfflineBanner title={t('rider.marking.reconnectToClose')} />
          <ErrorBanner error={closing.error} />
          {contact && (
            <Button
              label={t('rider.contact.callName', { name })}
              icon={Phone}
              variant="subtle"
              onPress={() => openDialler(contact.phone)}
            />
          )}
          <Button
            {...closing.buttonProps}
            label={t('rider.closeEarly.confirm')}
            variant="destructive"
          />
        </>
      }
      testID="rider-close-early-sheet"
    />
  );
}
