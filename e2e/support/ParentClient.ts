import { randomInt, randomUUID } from 'node:crypto';

import type * as Api from '../../src/store/api/generated';
import { ApiClient, callApi, createSession } from './ApiClient';

interface LookSelection {
  occasion?: Api.OccasionId;
  title?: string;
  /** Selects among the look's pieces in the child's size and the adjacent ones. Defaults to the child's size. */
  sizeCodes?: string[];
}

export function generatePhone() {
  return `+9198${randomInt(10_000_000, 100_000_000)}`;
}

/** A date of birth that gives `ageMonths` completed months on any day. */
export function calculateDob(ageMonths: number) {
  const averageMonthMs = 30.4375 * 24 * 60 * 60 * 1000;
  return new Date(Date.now() - (ageMonths + 0.5) * averageMonthMs)
    .toISOString()
    .slice(0, 10);
}

export class ParentClient extends ApiClient {
  static async create(onboarding: Partial<Api.OnboardingRequest> = {}) {
    const session = await createSession(generatePhone());
    const profile = await new ApiClient(session).call<Api.ProfileResponse>(
      'POST /me/onboarding',
      {
        name: 'Priya Nair',
        has_consented: true,
        ...onboarding,
      },
    );
    return new ParentClient({ ...session, profile });
  }

  addChild(fields: Partial<Api.ChildRequest> = {}) {
    return this.call<Api.ChildResponse>('POST /children', {
      name: 'Anaya',
      dob: calculateDob(40),
      gender: 'girl',
      size_code: '3-4Y',
      shoe_size: 'EU26',
      ...fields,
    });
  }

  addAddress(fields: Partial<Api.AddressRequest> = {}) {
    return this.call<Api.AddressResponse>('POST /addresses', {
      label: 'Home',
      line1: '204, Palm Court',
      area: 'Indiranagar',
      pincode: '560038',
      ...fields,
    });
  }

  getBag() {
    return this.call<Api.BagResponse>('GET /bag');
  }

  getBooking(bookingId: string) {
    return this.call<Api.BookingResponse>(`GET /bookings/${bookingId}`);
  }

  async getLook(
    child: Api.ChildResponse,
    { occasion = 'partywear', title = 'Stardust Twirl' }: LookSelection = {},
  ) {
    const query = new URLSearchParams({ occasion, child: child.id });
    while (true) {
      const page = await this.call<Api.LookListResponse>(`GET /looks?${query}`);
      const card = page.items.find(item => item.title === title);
      if (card) {
        return this.call<Api.LookResponse>(
          `GET /looks/${card.id}?child=${child.id}`,
        );
      }
      if (!page.next_cursor) {
        throw new Error(
          `Occasion '${occasion}' has no look '${title}' for child '${child.name}'.`,
        );
      }
      query.set('cursor', page.next_cursor);
    }
  }

  async addLookToBag(child: Api.ChildResponse, selection: LookSelection = {}) {
    const { sizeCodes } = selection;
    const look = await this.getLook(child, selection);
    const matchingPieces = look.pieces.filter(
      piece => piece.availability === 'in_stock',
    );
    const pieces = sizeCodes
      ? matchingPieces
          .flatMap(piece => [piece, ...piece.adjacent_sizes])
          .filter(piece => sizeCodes.some(code => code === piece.size_code))
      : matchingPieces;

    const { version, items } = await this.getBag();
    const newItems = pieces.map(piece => ({
      child_id: child.id,
      piece_id: piece.id,
    }));
    return this.call<Api.BagResponse>('PUT /bag', {
      version,
      items: [...items, ...newItems],
    });
  }

  /** Tomorrow's slots are bookable at any hour, unlike today's. */
  async listTomorrowSlots() {
    const { bookable_dates: dates } =
      await this.call<Api.SlotListResponse>('GET /slots');
    return (
      await this.call<Api.SlotListResponse>(`GET /slots?date=${dates[1]}`)
    ).items;
  }

  /** Books the current bag. Defaults to a new address and tomorrow's first available slot. */
  async bookBag(fields: Partial<Api.BookingRequest> = {}) {
    const request = {
      ...fields,
      address_id: fields.address_id ?? (await this.addAddress()).id,
      slot_id:
        fields.slot_id ??
        (await this.listTomorrowSlots()).find(slot => !slot.is_full)?.id,
      bag_version: (await this.getBag()).version,
    };
    return this.call<Api.BookingResponse>('POST /bookings', request, {
      'Idempotency-Key': randomUUID(),
    });
  }

  /** Adds a child and books five pieces of "Stardust Twirl": the top and skirt in two sizes, and the shoes. */
  async bookSampleTrial(fields: Partial<Api.BookingRequest> = {}) {
    await this.addLookToBag(await this.addChild(), {
      sizeCodes: ['3-4Y', '4-5Y', 'EU26'],
    });
    return this.bookBag(fields);
  }

  async payRequest(
    paymentRequestId: string,
    request: Api.PayRequest = { use_coins: false },
  ) {
    const attempt = await this.call<Api.CheckoutResponse>(
      `POST /payment-requests/${paymentRequestId}/pay`,
      request,
    );
    await callApi(`POST /dev/gateway/orders/${attempt.gateway_order_id}`, {
      status: 'succeeded',
    });
    await this.call(`POST /payment-attempts/${attempt.id}/verify`);
  }
}
