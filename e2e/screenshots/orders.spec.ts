import type { BookingResponse } from '../../src/store/api/generated';
import { captureScreen, expect, type Page, test } from '../support';
import {
  LONG_ADDRESS,
  openNewestBooking,
  selectTomorrowSlot,
} from '../support/bookingSteps';

async function captureBooking(page: Page, statusText: string, name: string) {
  await expect(page.getByTestId('booking-status-card')).toContainText(
    statusText,
  );
  await captureScreen(page, name);
}

/** Opens Booking Detail with `booking` in place of the server's response. */
async function openStubbedBooking(page: Page, booking: BookingResponse) {
  await page.route(`**/api/bookings/${booking.id}`, route =>
    route.fulfill({ json: booking }),
  );
  await page.reload();
  await openNewestBooking(page);
}

test('a trial from booking to completion', async ({
  openApp,
  parent,
  rider,
}) => {
  const slot = (await parent.listTomorrowSlots()).find(
    ({ start }) => start === '16:00:00',
  );
  const { id, items } = await parent.bookSampleTrial({ slot_id: slot?.id });
  const page = await openApp(parent);
  await page.getByTestId('open-trial-card').click();
  await captureBooking(page, 'Your trial is booked', 'trial-booked');

  await page.getByRole('button', { name: 'Cancel trial' }).click();
  await captureScreen(page, 'trial-cancel');
  await page.getByRole('button', { name: 'Keep trial' }).click();

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await selectTomorrowSlot(page, '6–8 pm');
  await captureScreen(page, 'trial-reschedule');
  await page.getByTestId('sheet-close').click();

  await rider.advanceBooking(parent, id, 'dispatched');
  await captureBooking(page, 'on the way', 'trial-on-the-way');

  await rider.advanceBooking(parent, id, 'arrived');
  await rider.call(`PUT /bookings/${id}/items/${items[0]!.id}/outcome`, {
    outcome: 'kept',
  });
  await rider.call(`PUT /bookings/${id}/items/${items[1]!.id}/outcome`, {
    outcome: 'returned',
  });
  await expect(page.getByText('Trying on')).toHaveCount(3);
  await captureScreen(page, 'trial-trying-on');

  await rider.advanceBooking(parent, id, 'awaiting_payment');
  await captureBooking(page, 'Ready to pay', 'trial-ready-to-pay');
  await page.getByRole('button', { name: 'Timeline' }).click();
  await captureScreen(page, 'trial-timeline-expanded');

  await rider.advanceBooking(parent, id, 'paid');
  await captureBooking(page, 'Paid', 'trial-paid');
  await rider.advanceBooking(parent, id, 'closed');
  await captureBooking(page, 'Completed', 'trial-completed');
});

const UNPAID_ENDINGS = [
  {
    lastStatus: 'dispatched',
    statusText: 'We missed you',
    name: 'trial-nobody-home',
  },
  {
    lastStatus: 'awaiting_payment',
    statusText: 'Closed unpaid',
    name: 'trial-closed-unpaid',
  },
] as const;

for (const { lastStatus, statusText, name } of UNPAID_ENDINGS) {
  test(`a trial closed in status ${lastStatus}`, async ({
    openApp,
    parent,
    rider,
  }) => {
    const { id } = await parent.bookSampleTrial();
    await rider.advanceBooking(parent, id, lastStatus);
    await rider.call(`POST /bookings/${id}/close`);
    const page = await openApp(parent);
    await openNewestBooking(page);
    await captureBooking(page, statusText, name);
  });
}

test('orders', async ({ openApp, parent, rider }) => {
  const child = await parent.addChild();
  const page = await openApp(parent);
  await page.getByTestId('tab-orders').click();
  await page.getByText('No trials yet').waitFor();
  await captureScreen(page, 'orders-empty');

  async function bookTrial() {
    await parent.addLookToBag(child);
    return (await parent.bookBag()).id;
  }
  await parent.call(`POST /bookings/${await bookTrial()}/cancel`);
  const returnedId = (await parent.bookBag()).id;
  await rider.advanceBooking(parent, returnedId, 'arrived');
  await rider.markItems(returnedId, () => false);
  await rider.call(`POST /bookings/${returnedId}/close`);
  await rider.advanceBooking(parent, await bookTrial(), 'closed');
  await parent.bookSampleTrial();

  await page.reload();
  await page.getByTestId('tab-orders').click();
  await expect(page.getByTestId('order-card')).toHaveCount(4);
  await captureScreen(page, 'orders');

  await page.getByRole('button', { name: 'Nothing kept' }).click();
  await captureBooking(page, 'Nothing kept', 'trial-nothing-kept');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Cancelled' }).click();
  await captureBooking(page, 'Trial cancelled', 'trial-cancelled');
});

test('a booked trial without a rider, overdue and offline', async ({
  openApp,
  parent,
}) => {
  const booking = await parent.bookSampleTrial({ offer_code: 'PARTY15' });
  const page = await openApp(parent);
  await openStubbedBooking(page, { ...booking, rider_name: null });
  await page.getByText("We're finding your rider").scrollIntoViewIfNeeded();
  await captureScreen(page, 'trial-no-rider');
  await page.getByTestId('booking-pieces-toggle').click();
  await captureScreen(page, 'trial-pieces-expanded');

  await openStubbedBooking(page, { ...booking, is_overdue: true });
  await captureBooking(page, "we're late", 'trial-overdue');
  await page.context().setOffline(true);
  await captureScreen(page, 'trial-offline');
});

test('a trial with 15 pieces, six children and long text', async ({
  openApp,
  parent,
  rider,
}) => {
  const address = await parent.addAddress(LONG_ADDRESS);
  const booking = await parent.bookSampleTrial({
    address_id: address.id,
    offer_code: 'PARTY15',
  });
  function enlargeBooking(original: BookingResponse): BookingResponse {
    const items = [...original.items, ...original.items, ...original.items];
    return {
      ...original,
      rider_name: 'Venkatasubramanian',
      items: items.map((item, index) => ({
        ...item,
        id: `item-${index}`,
        child_id: `child-${index % 6}`,
        child_name: 'Lakshmi Narasimha Venkata Sai Anantharam',
      })),
      item_count: items.length,
      kept_count: items.filter(item => item.outcome === 'kept').length,
      kept_subtotal_paise: 12_395_600,
      discount_paise: 50_000,
    };
  }
  const page = await openApp(parent);
  await openStubbedBooking(page, enlargeBooking(booking));
  await page.getByText('15 pieces for 6 children').waitFor();
  await page.getByText('PARTY15 applied').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trial-booked-long');

  await rider.advanceBooking(parent, booking.id, 'awaiting_payment');
  await openStubbedBooking(
    page,
    enlargeBooking(await parent.getBooking(booking.id)),
  );
  await captureBooking(page, 'Ready to pay', 'trial-ready-to-pay-long');
});
