import type {
  RiderBookingListResponse,
  RiderBookingResponse,
} from '../../src/store/api/generated';
import { buildAddressSnapshot } from '../../test/builders/addresses';
import { buildSlot } from '../../test/builders/bookings';
import { buildRiderBooking } from '../../test/builders/rider';
import {
  captureScreen,
  expect,
  setApiReachable,
  test,
  type Page,
} from '../support';
import { LONG_ADDRESS } from '../support/bookingSteps';
import { fillBag } from '../support/browsing';
import { editResponse, failRequests, holdRequests } from '../support/responses';
import {
  markPieces,
  openCurrentTrial,
  openListedTrial,
} from '../support/riderSteps';

const LIST_URL = '**/api/rider/bookings';
const TRIAL_URL = '**/api/rider/bookings/*';
const LONG_NAME = 'Annapoorneshwari Venkatasubramanian Iyer';

function buildTrial(
  startHour: number,
  name: string | null,
  fields: Partial<RiderBookingResponse> = {},
) {
  const address = buildAddressSnapshot(name === LONG_NAME ? LONG_ADDRESS : {});
  return buildRiderBooking({
    id: `${startHour}-${name}`,
    booking_number: 10450 + startHour,
    item_count: 5,
    slot: buildSlot({ start: `${startHour}:00`, end: `${startHour + 2}:00` }),
    contact: name ? { name, phone: '+919876543210', address } : null,
    ...fields,
  });
}

async function showTrials(page: Page, items: RiderBookingResponse[]) {
  await editResponse<RiderBookingListResponse>(page, LIST_URL, list =>
    Object.assign(list, { today: buildSlot().date, items }),
  );
  await Promise.all([page.waitForResponse(LIST_URL), page.reload()]);
}

/** Reopens the trial in progress with an edited response. */
async function editTrial(
  page: Page,
  editBooking: (booking: RiderBookingResponse) => void,
) {
  await editResponse(page, TRIAL_URL, editBooking);
  await page.reload();
  await Promise.all([page.waitForResponse(TRIAL_URL), openCurrentTrial(page)]);
}

test('Today', async ({ openApp, rider }) => {
  const completed = { status: 'closed', close_reason: 'completed' } as const;
  const otherTrials = [
    buildTrial(10, null, { ...completed, kept_count: 1 }),
    buildTrial(12, null, { ...completed, kept_count: 3 }),
    buildTrial(16, 'Divya Rao', { slot: buildSlot({ date: '2027-01-13' }) }),
  ];
  const page = await openApp(rider);

  await showTrials(page, []);
  await expect(page.getByText('No trials today')).toBeVisible();
  await captureScreen(page, 'rider-today-empty');
  await showTrials(page, otherTrials);
  await captureScreen(page, 'rider-today-done');
  await showTrials(page, [
    buildTrial(16, LONG_NAME, {
      is_overdue: true,
      slot: buildSlot({ date: '2027-01-11' }),
    }),
    buildTrial(10, LONG_NAME, { status: 'arrived', item_count: 15 }),
    buildTrial(18, LONG_NAME),
  ]);
  await captureScreen(page, 'rider-today-stress');
  await showTrials(page, [
    buildTrial(16, 'Priya Nair'),
    buildTrial(18, 'Farah Khan', { item_count: 9 }),
    ...otherTrials,
  ]);
  await captureScreen(page, 'rider-today');
  await page.getByTestId('rider-sign-out').click();
  await captureScreen(page, 'rider-sign-out');
});

test('a trial that is not started', async ({ openApp, parent, rider }) => {
  const booking = await parent.bookSampleTrial();
  const page = await openApp(rider);
  await holdRequests(page, TRIAL_URL);
  await openListedTrial(page, 'Priya Nair');
  await captureScreen(page, 'rider-trial-loading');
  await failRequests(page, TRIAL_URL);
  await page.reload();
  await openListedTrial(page, 'Priya Nair');
  await captureScreen(page, 'rider-trial-error');

  await page.unroute(TRIAL_URL);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('Packing list').waitFor();
  await captureScreen(page, 'rider-trial-not-started');
  await page.getByTestId('rider-start-trip').click();
  await captureScreen(page, 'rider-trial-other-day');

  await parent.call(`POST /bookings/${booking.id}/cancel`);
  await page.getByText('This trial was cancelled').waitFor();
  await captureScreen(page, 'rider-trial-cancelled');
});

test('nobody home', async ({ openApp, parent, rider }) => {
  const address = await parent.addAddress({
    landmark: 'Opposite the BDA park',
  });
  const booking = await parent.bookSampleTrial({ address_id: address.id });
  await rider.advanceBooking(parent, booking.id, 'dispatched');
  const page = await openApp(rider);
  await openCurrentTrial(page);
  await page.getByText('Packing list').waitFor();
  await captureScreen(page, 'rider-trial-on-the-way');

  await page.getByTestId('rider-close-early').click();
  await captureScreen(page, 'rider-nobody-home');
  await page.getByRole('button', { name: 'Close this trial' }).click();
  await page.getByTestId('rider-not-charged').waitFor();
  await captureScreen(page, 'rider-closed-nobody-home');
});

test('marking and payment', async ({ openApp, parent, rider }) => {
  const { id, items } = await parent.bookSampleTrial();
  await rider.advanceBooking(parent, id, 'arrived');
  const page = await openApp(rider);
  await openCurrentTrial(page);
  await markPieces(page, items.slice(0, 4));
  await captureScreen(page, 'rider-marking');
  await setApiReachable(page, false);
  await markPieces(page, items);
  await captureScreen(page, 'rider-marking-offline');

  await setApiReachable(page, true);
  await page.getByTestId('rider-finish-marking').click();
  await page.getByTestId('rider-qr').waitFor();
  await captureScreen(page, 'rider-qr');
  await page.getByRole('button', { name: 'Change kept pieces' }).click();
  await captureScreen(page, 'rider-change-pieces');

  await rider.advanceBooking(parent, id, 'paid');
  await editTrial(page, booking => {
    booking.paid_amount_paise = 194_900;
    booking.payment_request!.coins_used = 150;
  });
  await captureScreen(page, 'rider-paid');
});

test('nothing kept', async ({ openApp, parent, rider }) => {
  const { id, items } = await parent.bookSampleTrial();
  await rider.advanceBooking(parent, id, 'arrived');
  const page = await openApp(rider);
  await openCurrentTrial(page);
  await markPieces(page, items, () => 'Returned');
  await captureScreen(page, 'rider-nothing-kept');

  await page.getByTestId('rider-finish-marking').click();
  await page.getByTestId('rider-not-charged').waitFor();
  await captureScreen(page, 'rider-closed-nothing-kept');
});

test('a trial that is not paid', async ({ openApp, parent, rider }) => {
  const { id } = await parent.bookSampleTrial();
  await rider.advanceBooking(parent, id, 'awaiting_payment');
  const page = await openApp(rider);
  await editTrial(page, ({ payment_request: paymentRequest }) =>
    Object.assign(paymentRequest ?? {}, { is_payable: false }),
  );
  await captureScreen(page, 'rider-qr-expired');

  await page.getByTestId('rider-close-early').click();
  await captureScreen(page, 'rider-close-unpaid');
  await page.getByRole('button', { name: 'Close this trial' }).click();
  await page.getByTestId('rider-not-charged').waitFor();
  await captureScreen(page, 'rider-closed-unpaid');
});

test('a mark that arrives too late', async ({ openApp, parent, rider }) => {
  const { id, items } = await parent.bookSampleTrial();
  await rider.advanceBooking(parent, id, 'awaiting_payment');
  const page = await openApp(rider);
  await openCurrentTrial(page);
  await page.getByRole('button', { name: 'Change kept pieces' }).click();
  await setApiReachable(page, false);
  await markPieces(page, items, () => 'Returned');

  await rider.advanceBooking(parent, id, 'closed');
  await setApiReachable(page, true);
  await page.getByTestId('rider-paid').waitFor();
  await captureScreen(page, 'rider-marks-refused');
});

test('long content', async ({ createParent, openApp, rider }) => {
  const parent = await createParent({ name: LONG_NAME });
  await fillBag(parent, await parent.addChild({ name: LONG_NAME }), 15);
  const address = await parent.addAddress(LONG_ADDRESS);
  const { id } = await parent.bookBag({ address_id: address.id });
  await rider.advanceBooking(parent, id, 'dispatched');
  const page = await openApp(rider);
  await editTrial(page, booking => {
    booking.is_overdue = true;
    booking.items.forEach(item => (item.price_paise = 1_234_560));
    Object.assign(booking.payment_request ?? {}, {
      amount_paise: 12_345_600,
      discount_paise: 50_000,
      status: 'failed',
    });
  });
  await captureScreen(page, 'rider-trial-overdue-stress');

  await rider.advanceBooking(parent, id, 'awaiting_payment', () => true);
  await page.getByTestId('rider-qr').waitFor();
  await captureScreen(page, 'rider-qr-stress');
  await page.getByRole('button', { name: 'Change kept pieces' }).click();
  await captureScreen(page, 'rider-marking-stress');

  await page.route(TRIAL_URL, route =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  );
  await page.getByText('This trial is no longer yours').waitFor();
  await captureScreen(page, 'rider-trial-reassigned');
});
