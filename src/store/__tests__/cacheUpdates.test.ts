import { buildAddress } from '../../../test/builders/addresses';
import { buildBag } from '../../../test/builders/bag';
import { buildBooking } from '../../../test/builders/bookings';
import { buildChild } from '../../../test/builders/children';
import { buildPage } from '../../../test/builders/createBuilder';
import { buildVerifiedAttempt } from '../../../test/builders/payments';
import {
  buildRiderBooking,
  buildRiderPaymentRequest,
} from '../../../test/builders/rider';
import { createTestStore } from '../../../test/createTestStore';
import type { FakeServer } from '../../../test/FakeServer';
import { setSlotResponses } from '../../../test/slotResponses';
import { advanceTime } from '../../../test/timers';
import { api } from '../api';
import type { AppStore } from '../createStore';

const { endpoints } = api;
const newChild = buildChild({ id: 'child-2', name: 'Kabir' });
const bookingId = buildBooking().id;

let server: FakeServer;
let store: AppStore;

beforeEach(async () => {
  ({ server, store } = await createTestStore());
});

function createChild() {
  server.setResponse('POST /children', newChild);
  return store.dispatch(
    endpoints.createChild.initiate({ childRequest: newChild }),
  );
}

function createBooking() {
  return store.dispatch(
    endpoints.createBooking.initiate({
      'Idempotency-Key': 'key-1',
      bookingRequest: {
        address_id: 'address-1',
        slot_id: 'slot-1',
        bag_version: 1,
      },
    }),
  );
}

function getCachedChildren() {
  return endpoints.listChildren.select()(store.getState()).data?.items;
}

function getCachedBookings() {
  return endpoints.listBookingPages.select()(store.getState()).data?.pages[0]
    ?.items;
}

it('adds a created child to the list without a refetch', async () => {
  await store.dispatch(endpoints.listChildren.initiate());

  await createChild();

  expect(getCachedChildren()).toEqual([buildChild(), newChild]);
  expect(server.getRequests('GET /children')).toHaveLength(1);
});

it('refetches a list whose pending response predates the mutation', async () => {
  server.setDelay('GET /children', 1_000);
  store.dispatch(endpoints.listChildren.initiate());

  await createChild();
  server.setResponse('GET /children', { items: [newChild] });
  await advanceTime(3_000);

  expect(getCachedChildren()).toEqual([newChild]);
});

it("refetches only the edited child's looks", async () => {
  for (const child of ['child-1', newChild.id]) {
    await store.dispatch(
      endpoints.listLookPages.initiate({ occasion: 'partywear', child }),
    );
  }
  server.setResponse('PUT /children/:id', newChild);

  await store.dispatch(
    endpoints.updateChild.initiate({
      childId: newChild.id,
      childRequest: newChild,
    }),
  );
  await advanceTime(0);

  expect(server.getRequests('GET /looks').slice(2)).toMatchObject([
    { params: { child: newChild.id } },
  ]);
});

it('removes a deleted address from the list', async () => {
  server.setResponse('DELETE /addresses/:id');
  await store.dispatch(endpoints.listAddresses.initiate());

  await store.dispatch(
    endpoints.deleteAddress.initiate({ addressId: buildAddress().id }),
  );

  expect(endpoints.listAddresses.select()(store.getState()).data).toEqual({
    items: [],
  });
});

it('keeps a replaced bag when an older response arrives later', async () => {
  server.setDelay('GET /bag', 1_000);
  server.setResponse('PUT /bag', buildBag({ version: 2 }));
  store.dispatch(endpoints.getBag.initiate());

  await store.dispatch(
    endpoints.replaceBag.initiate({ bagRequest: { version: 1, items: [] } }),
  );
  await advanceTime(1_000);

  expect(endpoints.getBag.select()(store.getState()).data?.version).toBe(2);
});

it('lists a retried booking once, at the top', async () => {
  const pastBooking = buildBooking({ id: 'past-booking' });
  server.setResponse('GET /bookings', buildPage([pastBooking]));
  server.setResponse('POST /bookings', buildBooking());
  await store.dispatch(endpoints.listBookingPages.initiate());

  await createBooking();
  await createBooking();

  expect(getCachedBookings()).toEqual([buildBooking(), pastBooking]);
});

it('refetches the slots when a booking is refused', async () => {
  server.setResponse('GET /slots', { items: [] });
  server.setError('POST /bookings', 409, 'slot_full');
  await store.dispatch(endpoints.listSlots.initiate({}));

  await createBooking();
  await advanceTime(0);

  expect(server.getRequests('GET /slots')).toHaveLength(2);
});

it("copies a fetched booking's status to the list", async () => {
  server.setResponse('GET /bookings', buildPage([buildBooking()]));
  server.setResponse('GET /bookings/:id', buildBooking({ status: 'arrived' }));
  await store.dispatch(endpoints.listBookingPages.initiate());

  await store.dispatch(endpoints.getBooking.initiate({ bookingId }));

  expect(getCachedBookings()).toMatchObject([{ status: 'arrived' }]);
});

it('refetches the bag when the shop has cancelled a booking', async () => {
  server.setResponse('GET /bookings/:id', buildBooking());
  await store.dispatch(endpoints.getBag.initiate());
  const bookingQuery = store.dispatch(
    endpoints.getBooking.initiate({ bookingId }),
  );
  await bookingQuery;
  server.setResponse(
    'GET /bookings/:id',
    buildBooking({ status: 'cancelled' }),
  );

  await bookingQuery.refetch();
  await advanceTime(0);

  expect(server.getRequests('GET /bag')).toHaveLength(2);
});

it("copies a started trip to the rider's list", async () => {
  server.setResponse('GET /rider/bookings', { items: [buildRiderBooking()] });
  server.setResponse(
    'POST /bookings/:id/dispatch',
    buildRiderBooking({ status: 'dispatched' }),
  );
  await store.dispatch(endpoints.listRiderBookings.initiate());

  await store.dispatch(endpoints.startTrip.initiate({ bookingId }));

  expect(
    endpoints.listRiderBookings.select()(store.getState()).data?.items,
  ).toMatchObject([{ status: 'dispatched' }]);
});

it("reuses the default day's slots for a query with that date", async () => {
  setSlotResponses(server, { defaultDate: '2027-01-12' });
  await store.dispatch(endpoints.listSlots.initiate({}));

  await store.dispatch(endpoints.listSlots.initiate({ date: '2027-01-12' }));

  expect(server.getRequests('GET /slots')).toHaveLength(1);
});

it('keeps a new payment request when an older response arrives later', async () => {
  const paymentRequest = buildRiderPaymentRequest();
  server.setResponse(
    'GET /rider/bookings/:id',
    buildRiderBooking({ status: 'arrived' }),
  );
  server.setResponse('POST /bookings/:id/payment-requests', paymentRequest);
  const query = store.dispatch(
    endpoints.getRiderBooking.initiate({ bookingId }),
  );
  await query;
  server.setDelay('GET /rider/bookings/:id', 1_000);
  query.refetch();

  await store.dispatch(endpoints.createPaymentRequest.initiate({ bookingId }));
  await advanceTime(1_000);

  expect(
    endpoints.getRiderBooking.select({ bookingId })(store.getState()).data,
  ).toMatchObject({ payment_request: paymentRequest });
});

describe('a verified payment', () => {
  async function verifyPayment() {
    server.setResponse(
      'POST /payment-attempts/:id/verify',
      buildVerifiedAttempt(),
    );
    await store.dispatch(
      endpoints.verifyPayment.initiate({ attemptId: 'attempt-1' }),
    );
    await advanceTime(0);
  }

  beforeEach(async () => {
    server.setResponse('GET /bookings', buildPage([buildBooking()]));
    server.setResponse(
      'GET /bookings/:id',
      buildBooking({ status: 'paid', paid_amount_paise: 89_900 }),
    );
    await store.dispatch(endpoints.listBookingPages.initiate());
  });

  it("updates the booking's status in the list", async () => {
    await verifyPayment();

    expect(getCachedBookings()).toMatchObject([{ status: 'paid' }]);
  });

  it('does not refetch a booking whose pending request returns it as paid', async () => {
    server.setDelay('GET /bookings/:id', 1_000);
    store.dispatch(endpoints.getBooking.initiate({ bookingId }));

    await verifyPayment();
    await advanceTime(2_000);

    expect(server.getRequests('GET /bookings/:id')).toHaveLength(1);
  });

  it('does not refetch a booking that is cached as paid', async () => {
    await store.dispatch(endpoints.getBooking.initiate({ bookingId }));

    await verifyPayment();

    expect(server.getRequests('GET /bookings/:id')).toHaveLength(1);
  });
});
