import type { BookingListResponse } from '../src/store/api/generated';
import {
  expect,
  type Page,
  type ParentClient,
  runFlaskCommand,
  setApiReachable,
  test,
} from './support';
import {
  confirmBooking,
  fillAddressForm,
  openBookTrial,
  selectTomorrowSlot,
  UNSERVED_ADDRESS,
} from './support/bookingSteps';
import { listAttempts } from './support/paymentSteps';

async function addBagAndAddress(parent: ParentClient, address = {}) {
  await parent.addLookToBag(await parent.addChild());
  await parent.addAddress(address);
}

async function startBooking(page: Page, timeRange?: string) {
  await openBookTrial(page);
  await selectTomorrowSlot(page, timeRange);
}

async function listBookings(parent: ParentClient) {
  return (await parent.call<BookingListResponse>('GET /bookings')).items;
}

test('an address outside the service area cannot be booked', async ({
  openApp,
  parent,
}) => {
  await addBagAndAddress(parent, UNSERVED_ADDRESS);
  const page = await openApp(parent);

  await startBooking(page);

  await expect(page.getByText("We don't deliver here yet")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('booking shows ₹0 due and creates no charge', async ({
  openApp,
  parent,
  rider,
}) => {
  await addBagAndAddress(parent);
  const page = await openApp(parent);
  await startBooking(page);
  await expect(page.getByText('₹0 due now')).toBeVisible();

  await confirmBooking(page);

  await expect(page.getByText('Nothing to pay now')).toBeVisible();
  const { id } = (await listBookings(parent))[0]!;
  expect(await rider.getBooking(id)).toMatchObject({
    status: 'booked',
    paid_amount_paise: null,
    payment_request: null,
  });
  expect(await listAttempts(parent, id)).toEqual([]);
});

test('back from a new booking opens Orders', async ({ openApp, parent }) => {
  await addBagAndAddress(parent);
  const page = await openApp(parent);
  await startBooking(page);
  await confirmBooking(page);

  await page
    .getByTestId('booking-detail-screen')
    .getByRole('button', { name: 'Back' })
    .click();

  await expect(page.getByTestId('order-card')).toContainText('Booked');
  await expect(page.getByTestId('book-trial-screen')).toHaveCount(0);
});

test('a trial is booked to the address that was added from Book Trial', async ({
  openApp,
  parent,
}) => {
  await addBagAndAddress(parent);
  const page = await openApp(parent);
  await startBooking(page);

  await page.getByRole('button', { name: 'Change address' }).click();
  await page.getByRole('button', { name: 'Add an address' }).click();
  await fillAddressForm(page, {
    label: "Dadi's flat",
    line1: '12, Rose Apartments',
    area: 'Jayanagar',
    pincode: '560 041',
  });
  await page.getByRole('button', { name: 'Save address' }).click();
  await confirmBooking(page);

  await expect(page.getByTestId('booking-detail-screen')).toContainText(
    '12, Rose Apartments, Jayanagar',
  );
});

test('an offer code that was typed but not applied is on the booking', async ({
  openApp,
  parent,
}) => {
  await addBagAndAddress(parent);
  const page = await openApp(parent);
  await startBooking(page);

  await page.getByLabel('Offer code').fill(' party15 ');
  await confirmBooking(page);

  await expect(page.getByText('PARTY15 applied')).toBeVisible();
});

test('a booking whose response was lost opens once the connection returns', async ({
  openApp,
  parent,
}) => {
  await addBagAndAddress(parent);
  const page = await openApp(parent);
  await startBooking(page);
  await page.route('**/api/bookings', async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    await route.fetch();
    await setApiReachable(page, false);
    await route.abort();
  });
  await confirmBooking(page);
  await expect(page.getByTestId('offline-state')).toBeVisible();

  await setApiReachable(page, true);

  await expect(page.getByText('Nothing to pay now')).toBeVisible();
  expect(await listBookings(parent)).toHaveLength(1);
});

test('a bag that changed on another phone is booked only after a second confirmation', async ({
  openApp,
  parent,
}) => {
  await addBagAndAddress(parent);
  const page = await openApp(parent);
  await startBooking(page);
  const { version, items } = await parent.getBag();
  await parent.call('PUT /bag', { version, items: items.slice(0, 1) });

  await confirmBooking(page);
  await expect(page.getByText('Your Trial Bag has changed')).toBeVisible();
  await expect(page.getByText('1 piece for Anaya')).toBeVisible();
  await confirmBooking(page);

  await expect(page.getByText('Nothing to pay now')).toBeVisible();
  expect(await listBookings(parent)).toMatchObject([{ item_count: 1 }]);
});

test.describe('a slot with capacity 1', () => {
  test.beforeEach(() =>
    runFlaskCommand('slots', 'set', '20:00', '21:00', '--capacity', '1'),
  );
  test.afterEach(() => runFlaskCommand('slots', 'remove', '20:00', '21:00'));

  test('goes to one of two parents who confirm at once', async ({
    createParent,
    openApp,
  }) => {
    const parents = [await createParent(), await createParent()];
    const pages = await Promise.all(
      parents.map(async parent => {
        await addBagAndAddress(parent);
        const page = await openApp(parent);
        await startBooking(page, '8–9 pm');
        return page;
      }),
    );

    await Promise.all(pages.map(confirmBooking));

    const results = await Promise.all(
      pages.map(page =>
        page.getByText(/Nothing to pay now|Slot just filled/).innerText(),
      ),
    );
    expect(results.sort()).toEqual([
      'Nothing to pay now',
      'Slot just filled, pick another',
    ]);
    expect((await Promise.all(parents.map(listBookings))).flat()).toHaveLength(
      1,
    );
  });
});
