import { expect, restartApp, setApiReachable, test } from './support';
import { setGatewayStatusWithoutWebhook } from './support/paymentSteps';
import {
  getMarkOption,
  getSampleMark,
  markPieces,
  openCurrentTrial,
  openListedTrial,
} from './support/riderSteps';

test('a rider takes a trial from the start of the trip to a live "Paid", and closes it', async ({
  createParent,
  openApp,
  rider,
}) => {
  const parent = await createParent({ name: 'Meera Iyer' });
  const booking = await parent.bookSampleTrial();
  const page = await openApp(rider);

  await openListedTrial(page, 'Meera Iyer');
  await page.getByRole('button', { name: 'Start trip' }).click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByRole('button', { name: 'Arrived' }).click();
  await markPieces(page, booking.items);
  await page.getByRole('button', { name: 'Generate payment QR' }).click();
  await expect(page.getByTestId('rider-amount')).toHaveText('₹2,099');

  const shortCode = await page.getByTestId('rider-short-code').innerText();
  const paymentRequest = await parent.call<{ id: string }>(
    `GET /payment-requests/by-code/${encodeURIComponent(shortCode)}`,
  );
  await parent.payRequest(paymentRequest.id);
  await expect(page.getByTestId('rider-paid')).toContainText('₹2,099');

  await page.getByRole('button', { name: 'Close trial' }).click();
  await expect(
    page.getByRole('button', { name: `No. ${booking.booking_number}` }),
  ).toContainText('Completed');
});

test('a trial with every piece returned closes with nothing kept', async ({
  openApp,
  parent,
  rider,
}) => {
  const booking = await rider.prepareTrial(parent, 'arrived');
  const page = await openApp(rider);
  await openCurrentTrial(page);

  await markPieces(page, booking.items, () => 'Returned');
  await page.getByRole('button', { name: 'Close with nothing kept' }).click();

  await expect(page.getByTestId('rider-not-charged')).toBeVisible();
  expect(await parent.getBooking(booking.id)).toMatchObject({
    close_reason: 'nothing_kept',
  });
});

test('a rider closes a trial when nobody is home', async ({
  openApp,
  parent,
  rider,
}) => {
  const booking = await rider.prepareTrial(parent, 'dispatched');
  const page = await openApp(rider);
  await openCurrentTrial(page);

  await page.getByRole('button', { name: "Can't finish this trial" }).click();
  await page.getByRole('button', { name: 'Close this trial' }).click();

  await expect(page.getByTestId('rider-not-charged')).toBeVisible();
  expect(await parent.getBooking(booking.id)).toMatchObject({
    close_reason: 'no_show',
  });
});

test('closing unpaid shows "Paid" if the gateway has taken the money', async ({
  openApp,
  parent,
  rider,
}) => {
  const booking = await rider.prepareTrial(parent, 'awaiting_payment');
  const paymentRequest = await rider.createPaymentRequest(booking.id);
  await parent.call(`POST /payment-requests/${paymentRequest.id}/pay`, {
    use_coins: false,
  });
  await setGatewayStatusWithoutWebhook(parent, booking.id, 'succeeded');
  const page = await openApp(rider);
  await openCurrentTrial(page);

  await page.getByRole('button', { name: "Can't finish this trial" }).click();
  await page.getByRole('button', { name: 'Close this trial' }).click();

  await expect(page.getByTestId('rider-close-early-sheet')).toBeHidden();
  await expect(page.getByTestId('rider-paid')).toContainText('₹2,099');
});

test('marks made offline survive a restart and are sent when the connection returns', async ({
  openApp,
  parent,
  rider,
}) => {
  const booking = await rider.prepareTrial(parent, 'arrived');
  const page = await openApp(rider);
  await openCurrentTrial(page);
  await expect(page.getByText('Mark each piece')).toBeVisible();

  await setApiReachable(page, false);
  await markPieces(page, booking.items);
  await restartApp(page);
  await openCurrentTrial(page);
  for (const item of booking.items) {
    await expect(getMarkOption(page, item, getSampleMark(item))).toBeChecked();
  }
  await setApiReachable(page, true);

  await expect
    .poll(async () =>
      (await parent.getBooking(booking.id)).items.map(item => item.outcome),
    )
    .toEqual(booking.items.map(item => getSampleMark(item).toLowerCase()));
});

test('changing a kept piece gives a new QR for the new amount', async ({
  openApp,
  parent,
  rider,
}) => {
  const booking = await rider.prepareTrial(parent, 'awaiting_payment');
  const skirts = booking.items.filter(item => item.price_paise === 120_000);
  const page = await openApp(rider);
  await openCurrentTrial(page);
  const firstCode = await page.getByTestId('rider-short-code').innerText();

  await page.getByRole('button', { name: 'Change kept pieces' }).click();
  await markPieces(page, skirts, () => 'Returned');
  await page.getByRole('button', { name: 'Generate payment QR' }).click();

  await expect(page.getByTestId('rider-amount')).toHaveText('₹899');
  await expect(page.getByTestId('rider-short-code')).not.toHaveText(firstCode);
});
