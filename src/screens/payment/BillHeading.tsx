import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback';
import { ScreenHeading } from '../../components/layout';
import type { PaymentRequestResponse } from '../../store/api';
import type { CheckoutFlow } from './useCheckout';

interface BillHeadingProps {
  paymentRequest: PaymentRequestResponse;
  flow: CheckoutFlow;
}

/** The bill's title or, after an unsuccessful attempt, what happened to it. */
export function BillHeading({ paymentRequest, flow }: BillHeadingProps) {
  const { t } = useTranslation();
  const { attempt, startFailure, status } = flow;
  const hasResult =
    !startFailure && attempt?.payment_request_id === paymentRequest.id;

  if (hasResult && status === 'failed') {
    const messageKey = attempt.coins_used > 0 ? 'messageWithCoins' : 'message';
    return (
      <Banner
        title={t('payment.failed.title')}
        message={t(`payment.failed.${messageKey}`)}
        testID="pay-failed"
      />
    );
  }
  if (hasResult && status === 'not_started') {
    return (
      <Banner
        tone="warning"
        title={t('payment.notStarted.title')}
        message={t('payment.notStarted.message')}
      />
    );
  }
  return (
    <ScreenHeading
      title={t('payment.pay.heading', { count: paymentRequest.items.length })}
      subtitle={t('payment.pay.returned', {
        count: paymentRequest.returned_count,
        rider: paymentRequest.rider_name || t('orders.unnamedRider'),
      })}
    />
  );
}
