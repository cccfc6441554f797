import type { PaymentStatus } from '../../hooks/usePendingPayment';
import type {
  AttemptResponse,
  BookingItemResponse,
  BookingResponse,
  PaymentRequestResponse,
} from '../../store/api';

export type UnpayableReason = 'changed' | 'closed' | 'expired';

/** What the parent agrees to by pressing "Pay". */
export type PaymentTerms = Pick<
  AttemptResponse,
  'amount_paise' | 'coins_used' | 'use_coins'
>;

/** True while money may have moved and the server has no result. */
export function isAwaitingResult(status: PaymentStatus | undefined): boolean {
  return (
    status === 'verifying' || status === 'unknown' || status === 'in_progress'
  );
}

export function getPaymentTerms(
  paymentRequest: PaymentRequestResponse,
  newestAttempt: AttemptResponse | undefined,
  shouldUseCoins: boolean,
): PaymentTerms {
  // The server resumes such an attempt at its own amount, even if the coin balance has changed.
  if (
    newestAttempt?.status === 'pending' &&
    newestAttempt.payment_request_id === paymentRequest.id &&
    newestAttempt.use_coins === shouldUseCoins
  ) {
    return newestAttempt;
  }
  return shouldUseCoins
    ? {
        use_coins: true,
        coins_used: paymentRequest.usable_coins,
        amount_paise: paymentRequest.amount_with_coins_paise,
      }
    : {
        use_coins: false,
        coins_used: 0,
        amount_paise: paymentRequest.amount_paise,
      };
}

/** Explains a 410 response, which the server sends for each of these reasons. */
export function getUnpayableReason(
  booking: BookingResponse | undefined,
  billedItems: BookingItemResponse[] | undefined,
): UnpayableReason {
  if (booking?.status === 'closed') {
    return 'closed';
  }
  const hasChangedMark =
    billedItems &&
    booking?.items.some(
      item =>
        (item.outcome === 'kept') !==
        billedItems.some(({ id }) => id === item.id),
    );
  return booking?.status === 'arrived' || hasChangedMark
    ? 'changed'
    : 'expired';
}
