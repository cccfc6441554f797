import type * as Api from '../../src/store/api/generated';
import { ApiClient, createSession } from './ApiClient';
import type { ParentClient } from './ParentClient';

/** The only rider of the seeded database, who is therefore assigned every booking. */
export const RIDER_PHONE = '+919000000002';

const STATUS_SEQUENCE: Api.BookingStatus[] = [
  'booked',
  'dispatched',
  'arrived',
  'awaiting_payment',
  'paid',
  'closed',
  'cancelled',
];

type ItemPredicate = (item: Api.BookingItemResponse) => boolean;

/** In the sample trial this keeps two pieces, for ₹899 and ₹1,200. */
export const isKeptByDefault: ItemPredicate = item => item.size_code === '3-4Y';

export class RiderClient extends ApiClient {
  static async signIn() {
    return new RiderClient(await createSession(RIDER_PHONE));
  }

  getBooking(bookingId: string) {
    return this.call<Api.RiderBookingResponse>(
      `GET /rider/bookings/${bookingId}`,
    );
  }

  async markItems(bookingId: string, isKept = isKeptByDefault) {
    for (const item of (await this.getBooking(bookingId)).items) {
      await this.call(`PUT /bookings/${bookingId}/items/${item.id}/outcome`, {
        outcome: isKept(item) ? 'kept' : 'returned',
      });
    }
  }

  /** Returns the current request while it is payable. Its `id` is the QR code's text. */
  createPaymentRequest(bookingId: string) {
    return this.call<Api.RiderPaymentRequestResponse>(
      `POST /bookings/${bookingId}/payment-requests`,
    );
  }

  /** Performs every step from the booking's status to `status`; `parent` pays. */
  async advanceBooking(
    parent: ParentClient,
    bookingId: string,
    status: Exclude<Api.BookingStatus, 'cancelled'>,
    isKept = isKeptByDefault,
  ) {
    let booking = await this.getBooking(bookingId);
    while (
      STATUS_SEQUENCE.indexOf(booking.status) < STATUS_SEQUENCE.indexOf(status)
    ) {
      await this.performNextStep(parent, booking, isKept);
      booking = await this.getBooking(bookingId);
    }
    return booking;
  }

  /** Books the sample trial for `parent` and advances it to `status`. */
  async prepareTrial(
    parent: ParentClient,
    status: Exclude<Api.BookingStatus, 'cancelled'>,
    isKept = isKeptByDefault,
  ) {
    const { id } = await parent.bookSampleTrial();
    return this.advanceBooking(parent, id, status, isKept);
  }

  private async performNextStep(
    parent: ParentClient,
    { id, status }: Api.RiderBookingResponse,
    isKept: ItemPredicate,
  ) {
    switch (status) {
      case 'booked':
        return this.call(`POST /bookings/${id}/dispatch`);
      case 'dispatched':
        return this.call(`POST /bookings/${id}/arrive`);
      case 'arrived':
        await this.markItems(id, isKept);
        return this.createPaymentRequest(id);
      case 'awaiting_payment':
        return parent.payRequest((await this.createPaymentRequest(id)).id);
      default:
        return this.call(`POST /bookings/${id}/close`);
    }
  }
}
