import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/design-system';
import { ErrorState } from '../../components/feedback';
import { ScreenLayout } from '../../components/layout';
import { useDependencies } from '../../context/DependenciesContext';
import { useAfterClose } from '../../hooks/useAfterClose';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  useGetBookingQuery,
  type PaymentRequestResponse,
} from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { formatBookingNumber } from '../../utils/bookings';
import { OFFLINE_ERROR } from '../../utils/errors';
import { CodeEntryView } from './CodeEntryView';
import { ScannerView } from './ScannerView';
import { ShortCodeField, ShortCodeSubmitButton } from './ShortCodeControls';
import { useShortCodeForm } from './useShortCodeForm';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { useCameraAccess } = useDependencies().qrScanner;
  const cameraAccess = useCameraAccess();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const bookingQuery = useGetBookingQuery(route.params);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAfterClose, handleClosed } = useAfterClose();

  const booking = bookingQuery.currentData;
  const riderName = booking?.rider_name || t('payment.unnamedRider');
  const codeForm = useShortCodeForm(riderName, handleCodeFound);
  const cameraState = hasCameraFailed ? 'failed' : cameraAccess;
  const canScan = cameraState === 'granted' || cameraState === 'pending';
  const isScannerVisible = isOnline && canScan;

  function openPaymentRequest(paymentRequest: PaymentRequestResponse) {
    // The parent can close the screen while a lookup is pending.
    if (!navigation.isFocused()) {
      return;
    }
    const bookingId = paymentRequest.booking_id;
    if (paymentRequest.status === 'paid') {
      const bookingNumber = formatBookingNumber(paymentRequest.booking_number);
      showSnackbar({ title: t('payment.scan.alreadyPaid', { bookingNumber }) });
      navigation.replace('Receipt', { bookingId });
    } else {
      navigation.replace('Pay', {
        bookingId,
        paymentRequestId: paymentRequest.id,
      });
    }
  }

  function handleCodeFound(paymentRequest: PaymentRequestResponse) {
    if (isSheetOpen) {
      runAfterClose(() => openPaymentRequest(paymentRequest));
      setIsSheetOpen(false);
    } else {
      openPaymentRequest(paymentRequest);
    }
  }

  return (
    <ScreenLayout
      title={t('payment.scan.title')}
      leftButton="close"
      variant={isScannerVisible ? 'dark' : 'stack'}
      header={isScannerVisible ? null : undefined}
      testID="scan-screen"
    >
      {isScannerVisible && (
        <ScannerView
          hasCameraAccess={cameraState === 'granted'}
          isPaused={isSheetOpen}
          riderName={riderName}
          bookingNumber={booking?.booking_number}
          onFound={openPaymentRequest}
          onEnterCode={() => setIsSheetOpen(true)}
          onCameraError={() => setHasCameraFailed(true)}
        />
      )}
      {isOnline && !canScan && (
        <CodeEntryView
          cameraProblem={cameraState}
          riderName={riderName}
          form={codeForm}
          onRetryCamera={() => setHasCameraFailed(false)}
        />
      )}
      {!isOnline && (
        <ErrorState
          error={OFFLINE_ERROR}
          offlineMessage={t('payment.scan.offline')}
          isRetrying={bookingQuery.isFetching}
          onRetry={bookingQuery.refetch}
        />
      )}
      <BottomSheet
        isVisible={isSheetOpen && isOnline}
        title={t('payment.code.label')}
        footer={<ShortCodeSubmitButton form={codeForm} />}
        onOpened={codeForm.focusCode}
        onClose={() => setIsSheetOpen(false)}
        onClosed={handleClosed}
        testID="scan-code-sheet"
      >
        <ShortCodeField form={codeForm} isLabelHidden />
      </BottomSheet>
    </ScreenLayout>
  );
}
