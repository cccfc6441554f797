import type {
  RiderBookingResponse,
  RiderPaymentRequestResponse,
} from '../../src/store/api';
import { buildAddressSnapshot } from './addresses';
import { buildBooking } from './bookings';
import { createBuilder } from './createBuilder';

export const buildRiderPaymentRequest =
  createBuilder<RiderPaymentRequestResponse>({
    id: '5f0c7a52-3b1e-4d6a-9c48-2e7b1d90a6f3',
    short_code: '7KQ2M9XD',
    status: 'open',
    is_payable: true,
    discount_paise: 0,
    coins_used: 0,
    amount_paise: 89_900,
    expires_at: '2027-01-12T11:38:00Z',
  });

export const buildRiderBooking = createBuilder<RiderBookingResponse>({
  ...buildBooking(),
  contact: {
    name: 'Priya Nair',
    phone: '+919876543210',
    address: buildAddressSnapshot(),
  },
  payment_request: null,
  server_time: '2027-01-12T11:08:00Z',
});
