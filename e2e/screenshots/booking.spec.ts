import type {
  BagResponse,
  SlotListResponse,
} from '../../src/store/api/generated';
import {
  captureScreen,
  expect,
  type Page,
  type ParentClient,
  setApiReachable,
  test,
} from '../support';
import {
  confirmBooking,
  fillAddressForm,
  LONG_ADDRESS,
  openBookTrial,
  selectTomorrowSlot,
  UNSERVED_ADDRESS,
} from '../support/bookingSteps';
import { editResponse, holdRequests } from '../support/responses';

const SECOND_ADDRESS = {
  label: "Dadi's flat",
  line1: '12, Rose Apartments',
  area: 'Jayanagar',
  pincode: '560041',
};

async function addSamplePieces(parent: ParentClient) {
  return parent.addLookToBag(await parent.addChild(), {
    sizeCodes: ['3-4Y', '4-5Y', 'EU26'],
  });
}

function markSlotsFull(page: Page, startTimes: string[]) {
  return editResponse<SlotListResponse>(page, '**/api/slots*', ({ items }) => {
    for (const slot of items) {
      slot.is_full = startTimes.includes(slot.start);
    }
  });
}

async function refuseBooking(page: Page, code: string) {
  await page.route('**/api/bookings', route =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 409, json: { code, message: code } })
      : route.fallback(),
  );
}

test('book trial', async ({ openApp, parent }) => {
  await addSamplePieces(parent);
  await parent.addAddress();
  await parent.addAddress(SECOND_ADDRESS);
  const page = await openApp(parent);
  await markSlotsFull(page, ['14:00:00']);
  await openBookTrial(page);
  await selectTomorrowSlot(page);
  await captureScreen(page, 'book-trial');

  await page.getByRole('button', { name: 'Change address' }).click();
  await captureScreen(page, 'book-trial-address-picker');
  await page.getByTestId('sheet-close').click();

  await page.getByTestId('booking-offer-code').fill('DIWALI');
  await page.getByRole('button', { name: 'Apply' }).click();
  await page
    .getByText("We don't know that offer code")
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-trial-offer-refused');

  await page.getByRole('button', { name: 'Remove offer code' }).click();
  await page.getByRole('button', { name: 'PARTY15 · 15% off' }).click();
  await markSlotsFull(page, ['14:00:00', '16:00:00']);
  await refuseBooking(page, 'slot_full');
  await confirmBooking(page);
  await expect(page.getByRole('radio', { name: '4–6 pm' })).toBeDisabled();
  await page.getByText('15% off what you keep').scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-trial-slot-filled');

  await setApiReachable(page, false);
  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByTestId('offline-state').waitFor();
  await captureScreen(page, 'book-trial-offline');
});

test('book trial without a served address', async ({ openApp, parent }) => {
  await addSamplePieces(parent);
  const page = await openApp(parent);
  await openBookTrial(page);
  await page.getByTestId('booking-add-address').waitFor();
  await captureScreen(page, 'book-trial-no-address');

  await page.getByTestId('booking-add-address').click();
  await captureScreen(page, 'address-form-empty');
  await page.getByRole('button', { name: 'Save address' }).click();
  await captureScreen(page, 'address-form-errors');

  await fillAddressForm(page, UNSERVED_ADDRESS);
  await page.getByLabel('Save as').blur();
  await page.getByTestId('address-not-served').scrollIntoViewIfNeeded();
  await captureScreen(page, 'address-form-not-served');

  await page.getByRole('button', { name: 'Save for later' }).click();
  await selectTomorrowSlot(page);
  await page.getByText('Where?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-trial-not-served');
});

test('book trial with a changed bag', async ({ openApp, parent }) => {
  const { version, items } = await addSamplePieces(parent);
  await parent.addAddress(LONG_ADDRESS);
  const page = await openApp(parent);
  await openBookTrial(page);
  await page.getByTestId('booking-address').waitFor();
  await captureScreen(page, 'book-trial-long-address');

  await selectTomorrowSlot(page);
  await parent.call('PUT /bag', {
    version,
    items: items.slice(1),
  });
  await confirmBooking(page);
  await page.getByText('4 pieces for Anaya').waitFor();
  await captureScreen(page, 'book-trial-bag-changed');
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'book-trial-bag-review');
  await page.getByRole('button', { name: 'Done' }).click();

  await editResponse<BagResponse>(page, '**/api/bag', bag => {
    bag.items[0]!.is_sold_out = true;
  });
  await refuseBooking(page, 'pieces_sold_out');
  await confirmBooking(page);
  await page.getByText('Remove it to book the rest.').waitFor();
  await captureScreen(page, 'book-trial-sold-out');
});

test('book trial on a day without slots', async ({ openApp, parent }) => {
  await addSamplePieces(parent);
  await parent.addAddress();
  const page = await openApp(parent);
  await editResponse<SlotListResponse>(page, '**/api/slots', body => {
    body.items = [];
  });
  await openBookTrial(page);
  await page.getByText('No times left on this day').scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-trial-no-slots');
});

test('book trial with a slow request', async ({ openApp, parent }) => {
  await addSamplePieces(parent);
  const page = await openApp(parent);
  await holdRequests(page, '**/api/slots');
  await openBookTrial(page);
  await captureScreen(page, 'book-trial-loading');
  await page.getByTestId('slow-state').waitFor();
  await captureScreen(page, 'book-trial-slow');
});

test('addresses', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  async function openAddresses() {
    await page.getByTestId('tab-you').click();
    await page.getByRole('button', { name: 'Addresses' }).click();
  }
  await openAddresses();
  await page.getByText('No addresses yet').waitFor();
  await captureScreen(page, 'addresses-empty');

  await parent.addAddress({ landmark: 'Opposite the BDA park' });
  await parent.addAddress(SECOND_ADDRESS);
  await page.reload();
  await openAddresses();
  await expect(page.getByTestId('address-card')).toHaveCount(2);
  await captureScreen(page, 'addresses');

  await page.getByRole('button', { name: 'Edit Home' }).click();
  await page.getByText('We deliver here').waitFor();
  await captureScreen(page, 'address-edit');
  await page.getByRole('button', { name: 'Delete address' }).click();
  await captureScreen(page, 'address-delete');

  await parent.addAddress({
    ...LONG_ADDRESS,
    pincode: UNSERVED_ADDRESS.pincode,
  });
  await page.reload();
  await openAddresses();
  await page.getByText('Outside our area').scrollIntoViewIfNeeded();
  await captureScreen(page, 'addresses-long');
});
