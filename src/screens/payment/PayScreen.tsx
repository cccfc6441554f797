import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ErrorState,
  QueryFallback,
  QueryView,
} from '../../components/feedback';
import { ScreenLayout } from '../../components/layout';
import { useBookingEvents } from '../../hooks/useBookingEvents';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  api,
  useGetBookingQuery,
  useGetPaymentRequestQuery,
} from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import type { ScreenProps } from '../../types/navigation';
import { formatBookingNumber } from '../../utils/bookings';
import { getErrorCode, OFFLINE_ERROR } from '../../utils/errors';
import { Bill, BillSkeleton } from './Bill';
import { PaymentProgress } from './PaymentProgress';
import { getUnpayableReason } from './paymentRules';
import { UnpayableState } from './UnpayableState';
import { useCheckout } from './useCheckout';

export function PayScreen({ navigation, route }: ScreenProps<'Pay'>) {
  const { bookingId, paymentRequestId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { booking, requestQuery } = useLivePaymentRequest(
    bookingId,
    paymentRequestId,
  );
  const flow = useCheckout(route.params);

  const paymentRequest = requestQuery.currentData;
  const errorCode = getErrorCode(requestQuery.error);
  const isPaid =
    flow.status === 'succeeded' ||
    Boolean(booking?.paid_amount_paise) ||
    paymentRequest?.status === 'paid' ||
    errorCode === 'already_paid';

  useEffect(() => {
    if (isPaid) {
      navigation.replace('Receipt', { bookingId });
    }
  }, [bookingId, isPaid, navigation]);

  function renderContent() {
    if (isPaid || flow.isAwaitingResult) {
      const canResume =
        !errorCode && flow.attempt?.payment_request_id === paymentRequestId;
      return <PaymentProgress flow={flow} canResume={canResume} />;
    }
    const fallbackProps = {
      skeleton: <BillSkeleton />,
      errorTitle: t('payment.pay.loadFailed'),
    };
    // Until the attempts have loaded, one of them may be in progress.
    if (!flow.attemptsQuery.currentData) {
      return (
        <QueryFallback
          {...fallbackProps}
          query={flow.attemptsQuery}
          offlineMessage={t('payment.pay.offlineUnchecked')}
        />
      );
    }
    if (!isOnline) {
      return (
        <ErrorState
          error={OFFLINE_ERROR}
          offlineMessage={t('payment.pay.offline')}
          isRetrying={requestQuery.isFetching}
          onRetry={requestQuery.refetch}
        />
      );
    }
    if (errorCode === 'payment_request_expired') {
      return (
        <UnpayableState
          reason={getUnpayableReason(booking, paymentRequest?.items)}
          riderName={booking?.rider_name || t('payment.unnamedRider')}
          attempts={flow.attempts}
          onScan={() => navigation.replace('Scan', { bookingId })}
          onViewTrial={navigation.goBack}
        />
      );
    }
    return (
      <QueryView {...fallbackProps} query={requestQuery}>
        {loadedRequest => <Bill paymentRequest={loadedRequest} flow={flow} />}
      </QueryView>
    );
  }

  return (
    <ScreenLayout
      title={t('payment.pay.title')}
      caption={booking && formatBookingNumber(booking.booking_number)}
      testID="pay-screen"
    >
      {renderContent()}
    </ScreenLayout>
  );
}

/** Refetches the request with its booking, so that the server, not the phone's clock, decides expiry. */
function useLivePaymentRequest(bookingId: string, requestId: string) {
  const dispatch = useAppDispatch();
  const { currentData: booking } = useGetBookingQuery({ bookingId });
  const requestQuery = useGetPaymentRequestQuery({ requestId });
  useBookingEvents(booking, (_bookingId, event) => {
    // Once the booking is paid, the receipt replaces this screen.
    if (event?.status !== 'paid') {
      dispatch(api.util.invalidateTags(['PaymentAttempts', 'PaymentRequest']));
    }
  });

  return { booking, requestQuery };
}
