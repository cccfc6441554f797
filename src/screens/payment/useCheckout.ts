import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { usePendingPayment } from '../../hooks/usePendingPayment';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useStartPaymentMutation, type AttemptResponse } from '../../store/api';
import {
  checkoutEnded,
  checkoutStarted,
  type Checkout,
} from '../../store/checkout';
import { useAppDispatch } from '../../store/hooks';
import {
  describeError,
  getErrorCode,
  isOfflineError,
} from '../../utils/errors';
import { isAwaitingResult, type PaymentTerms } from './paymentRules';

/** Why the last press on "Pay" did not open the payment sheet. */
export type StartFailure =
  { kind: 'amount_changed' } | { kind: 'error'; error: unknown };

/** The screen shows these errors as states of its own, once its queries have refetched. */
function hasScreenState(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    isOfflineError(error) ||
    code === 'already_paid' ||
    code === 'payment_pending' ||
    code === 'payment_request_expired'
  );
}

export type CheckoutFlow = ReturnType<typeof useCheckout>;

/** Opens the payment sheet, and takes the result from the server once the sheet has closed. */
export function useCheckout(checkout: Checkout) {
  const { paymentSheet } = useDependencies();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [startPayment] = useStartPaymentMutation();
  const [isPaying, setIsPaying] = useState(false);
  const [coinChoice, setCoinChoice] = useState<boolean>();
  const [startedAttempt, setStartedAttempt] = useState<AttemptResponse>();
  const [startFailure, setStartFailure] = useState<StartFailure>();
  const payment = usePendingPayment(checkout.bookingId, {
    startedAttempt,
    isPaused: isPaying,
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(checkoutEnded())),
    [dispatch, navigation],
  );

  /** Resolves when the sheet has closed, or with a failure if the server's amount differs from `terms`. */
  async function openSheet(
    terms: PaymentTerms,
  ): Promise<StartFailure | undefined> {
    dispatch(checkoutStarted(checkout));
    const attempt = await startPayment({
      requestId: checkout.paymentRequestId,
      payRequest: { use_coins: terms.use_coins },
    }).unwrap();
    setStartedAttempt(attempt);
    if (attempt.amount_paise !== terms.amount_paise) {
      return { kind: 'amount_changed' };
    }
    // The parent can leave the screen while the request is pending.
    if (navigation.isFocused()) {
      await paymentSheet.openCheckout(attempt.checkout_url);
    }
  }

  async function payBill(terms: PaymentTerms) {
    setIsPaying(true);
    setStartFailure(undefined);
    try {
      setStartFailure(await openSheet(terms));
    } catch (error) {
      if (!hasScreenState(error)) {
        setStartFailure({ kind: 'error', error });
      }
    }
    setIsPaying(false);
  }

  /** The server returns the pending attempt for unchanged terms, so this starts no second payment. */
  async function resumeAttempt(attempt: AttemptResponse) {
    try {
      setStartFailure(await openSheet(attempt));
    } catch (error) {
      showSnackbar(describeError(error));
    }
  }

  // After a start failure the parent has not seen the sheet, so there is no result to wait for.
  const isWaiting = startFailure
    ? payment.status === 'in_progress'
    : isAwaitingResult(payment.status);

  return {
    ...payment,
    isAwaitingResult: isWaiting && !isPaying,
    isPaying,
    payBill,
    resumeAttempt,
    setShouldUseCoins: setCoinChoice,
    shouldUseCoins: coinChoice ?? payment.attempt?.use_coins ?? false,
    startFailure,
  };
}
