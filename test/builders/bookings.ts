import type {
  BookingItemResponse,
  BookingResponse,
  BookingSummaryResponse,
  OfferResponse,
  SlotResponse,
} from '../../src/store/api';
import { buildAddressSnapshot } from './addresses';
import { createBuilder } from './createBuilder';

export const buildOffer = createBuilder<OfferResponse>({
  code: 'PARTY15',
  kind: 'party_booking',
  percent: 15,
  max_off_paise: 50_000,
  valid_to: '2027-03-31',
});

export const buildSlot = createBuilder<SlotResponse>({
  id: 'slot-1',
  date: '2027-01-12',
  start: '16:00:00',
  end: '18:00:00',
  is_full: false,
});

export const buildBookingItem = createBuilder<BookingItemResponse>({
  id: 'item-1',
  piece_id: 'piece-1',
  child_id: 'child-1',
  child_name: 'Anaya',
  name: 'Pearl Button Top',
  size_code: '3-4Y',
  image: '/media/piece-1.webp',
  price_paise: 89_900,
  outcome: 'pending',
});

export const buildBookingSummary = createBuilder<BookingSummaryResponse>({
  id: 'booking-1',
  booking_number: 10482,
  revision: 0,
  status: 'booked',
  close_reason: null,
  is_open: true,
  is_overdue: false,
  slot: buildSlot(),
  item_count: 1,
  kept_count: 0,
  paid_amount_paise: null,
  rider_name: 'Ravi',
  images: ['/media/piece-1.webp'],
});

export const buildBooking = createBuilder<BookingResponse>({
  ...buildBookingSummary(),
  address: buildAddressSnapshot(),
  items: [buildBookingItem()],
  timeline: [{ status: 'booked', occurred_at: '2027-01-10T04:11:00Z' }],
  offer_code: null,
  kept_subtotal_paise: 0,
  discount_paise: 0,
});
