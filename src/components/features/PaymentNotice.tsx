import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import type { PendingPayment } from '../../hooks/usePendingPayment';
import type { BookingResponse } from '../../store/api';
import { formatPaise } from '../../utils/money';
import { Banner } from '../feedback';
import { RefundNotices } from './RefundNotices';

interface PaymentNoticeProps {
  booking: Pick<BookingResponse, 'status'>;
  payment: PendingPayment;
}

/** Reports a payment that is unconfirmed, has failed or is refunded. Otherwise it renders nothing. */
export function PaymentNotice({ booking, payment }: PaymentNoticeProps) {
  const { t } = useTranslation();
  const { attempt, attempts, isUnconfirmed, status } = payment;

  return (
    <>
      {attempt && isUnconfirmed && (
        <Banner
          tone="warning"
          icon={Clock}
          title={t('payment.notice.pending.title', {
            amount: formatPaise(attempt.amount_paise),
          })}
          message={t('payment.notice.pending.message')}
          testID="payment-pending"
        />
      )}
      {status === 'failed' && booking.status === 'awaiting_payment' && (
        <Banner
          title={t('payment.failed.title')}
          message={t('payment.notice.failed')}
          testID="payment-notice-failed"
        />
      )}
      <RefundNotices attempts={attempts} />
    </>
  );
}
