import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { AttemptResponse, AttemptStatus } from '../../store/api';
import type { Tone } from '../../theme';
import { formatPaise } from '../../utils/money';
import { Banner } from '../feedback';

const TONE_BY_REFUND_STATUS = {
  refund_due: 'warning',
  refund_failed: 'warning',
  refunded: 'success',
} satisfies Partial<Record<AttemptStatus, Tone>>;

function isRefundStatus(
  status: AttemptStatus,
): status is keyof typeof TONE_BY_REFUND_STATUS {
  return status in TONE_BY_REFUND_STATUS;
}

/** One banner for each attempt whose captured money did not pay for the booking. */
export function RefundNotices({ attempts }: { attempts: AttemptResponse[] }) {
  const { t } = useTranslation();

  return attempts.map(
    ({ id, status, amount_paise, captured_paise }) =>
      isRefundStatus(status) && (
        <Banner
          key={id}
          tone={TONE_BY_REFUND_STATUS[status]}
          icon={Undo2}
          title={t(`payment.refund.${status}.title`, {
            amount: formatPaise(captured_paise ?? amount_paise),
          })}
          message={t(`payment.refund.${status}.message`)}
          testID="payment-refund"
        />
      ),
  );
}
