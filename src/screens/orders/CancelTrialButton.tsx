import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../../components/design-system';
import { ErrorBanner } from '../../components/feedback';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useCancelBookingMutation } from '../../store/api';
import { describeError, getErrorCode } from '../../utils/errors';

export function CancelTrialButton({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelBooking, cancellation] = useCancelBookingMutation();

  async function confirmCancellation() {
    const { error } = await cancelBooking({ bookingId });
    // The booking's new status unmounts this component, and a banner with it.
    if (getErrorCode(error) === 'booking_not_cancellable') {
      setIsConfirming(false);
      showSnackbar(describeError(error));
    }
  }

  return (
    <>
      <Button
        label={t('orders.cancel.action')}
        variant="subtle"
        onPress={() => setIsConfirming(true)}
        testID="booking-cancel"
      />
      <Dialog
        isVisible={isConfirming}
        title={t('orders.cancel.title')}
        message={t('orders.cancel.message')}
        cancelLabel={t('orders.cancel.keep')}
        onCancel={() => setIsConfirming(false)}
        confirmLabel={t('orders.cancel.action')}
        onConfirm={confirmCancellation}
        onClosed={cancellation.reset}
        isDestructive
        isLoading={cancellation.isLoading}
        testID="booking-cancel-dialog"
      >
        <ErrorBanner error={cancellation.error} />
      </Dialog>
    </>
  );
}
