import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/design-system';
import { OfflineBanner, Spinner } from '../../components/feedback';
import { StateMessage } from '../../components/feedback/StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatPaise } from '../../utils/money';
import type { CheckoutFlow } from './useCheckout';

interface PaymentProgressProps {
  flow: CheckoutFlow;
  /** False once the attempt's checkout link has expired with its request. */
  canResume: boolean;
}

/** Replaces the bill, and with it the "Pay" button, until the server has a result. */
export function PaymentProgress({ flow, canResume }: PaymentProgressProps) {
  const { t } = useTranslation();
  const [isResuming, startResuming] = useTransition();
  const { attempt, resumeAttempt, status } = flow;
  const step = status === 'in_progress' ? status : 'checking';
  const title = t(`payment.progress.${step}.title`);
  useAnnouncement(title);

  const resumeAction: ButtonProps | undefined = attempt && {
    label: t('payment.progress.reopen'),
    variant: 'subtle',
    isLoading: isResuming,
    onPress: () => startResuming(() => resumeAttempt(attempt)),
    testID: 'pay-resume',
  };

  return (
    <>
      <OfflineBanner isPinned />
      <StateMessage
        illustration={<Spinner />}
        title={title}
        message={t(`payment.progress.${step}.message`, {
          amount: attempt && formatPaise(attempt.amount_paise),
        })}
        action={step === 'in_progress' && canResume ? resumeAction : undefined}
        testID="pay-progress"
      />
    </>
  );
}
