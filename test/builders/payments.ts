import type {
  AttemptResponse,
  CheckoutResponse,
  PaymentRequestResponse,
  ReceiptResponse,
  VerifiedAttemptResponse,
} from '../../src/store/api';
import { buildBookingItem } from './bookings';
import { createBuilder } from './createBuilder';

export const buildPaymentRequest = createBuilder<PaymentRequestResponse>({
  id: '5f0c7a52-3b1e-4d6a-9c48-2e7b1d90a6f3',
  booking_id: 'booking-1',
  booking_number: 10482,
  rider_name: 'Ravi',
  status: 'open',
  expires_at: '2027-01-12T11:38:00Z',
  items: [buildBookingItem({ outcome: 'kept' })],
  returned_count: 0,
  subtotal_paise: 89_900,
  discount_paise: 0,
  amount_paise: 89_900,
  usable_coins: 0,
  amount_with_coins_paise: 89_900,
});

export const buildAttempt = createBuilder<AttemptResponse>({
  id: 'attempt-1',
  booking_id: 'booking-1',
  payment_request_id: buildPaymentRequest().id,
  gateway_order_id: 'order-1',
  status: 'pending',
  use_coins: false,
  coins_used: 0,
  amount_paise: 89_900,
  captured_paise: null,
});

export const buildCheckout = createBuilder<CheckoutResponse>({
  ...buildAttempt(),
  checkout_url: 'https://gateway.test/checkout/order-1',
});

export const buildVerifiedAttempt = createBuilder<VerifiedAttemptResponse>({
  ...buildAttempt({ status: 'succeeded', captured_paise: 89_900 }),
  is_in_progress: false,
});

export const buildReceipt = createBuilder<ReceiptResponse>({
  booking_number: 10482,
  invoice_id: 'invoice-1',
  invoice_number: 'INV/26-27/000001',
  paid_at: '2027-01-12T11:11:00Z',
  items: [buildBookingItem({ outcome: 'kept' })],
  subtotal_paise: 89_900,
  discount_paise: 0,
  coins_used: 0,
  amount_paise: 89_900,
});
