import { execFileSync } from 'node:child_process';

import type { ProfileResponse } from '../src/store/api/generated';
import {
  answerPaymentSheet,
  denyCameraAccess,
  expect,
  restartApp,
  scanQrCode,
  setApiReachable,
  test,
} from './support';
import { openNewestBooking } from './support/bookingSteps';
import {
  grantCoins,
  listAttempts,
  openBill,
  openPaymentSheet,
  openScanner,
  prepareBill,
  setGatewayStatusWithoutWebhook,
  submitShortCode,
} from './support/paymentSteps';
import { openFromYouTab } from './support/youTab';

test("scanning the rider's QR shows the total of the kept pieces", async ({
  openApp,
  parent,
  rider,
}) => {
  const { qrText } = await prepareBill(parent, rider);
  const page = await openApp(parent);

  await openBill(page, qrText);

  await expect(page.getByTestId('payment-piece')).toHaveText([
    /₹899/,
    /₹1,200/,
  ]);
  await expect(page.getByTestId('pay-total')).toContainText('₹2,099');
});

test('coins reduce the total, and leave the balance with the payment', async ({
  openApp,
  parent,
  rider,
}) => {
  await grantCoins(parent, 150);
  const { qrText } = await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openBill(page, qrText);

  await page.getByRole('switch', { name: 'Use 150 coins' }).click();
  await expect(page.getByTestId('pay-total')).toContainText('₹1,949');
  await page.getByRole('button', { name: 'Pay ₹1,949' }).click();
  await answerPaymentSheet(page, 'Succeed');

  await expect(page.getByTestId('receipt-amount')).toHaveText('₹1,949 paid');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openFromYouTab(page, 'rewards');
  const rewardsScreen = page.getByTestId('rewards-screen');
  await expect(rewardsScreen.getByTestId('balance-coin-amount')).toHaveText(
    '0',
  );
  await expect(rewardsScreen.getByTestId('ledger-row').first()).toContainText(
    '−150',
  );
});

test('a failed payment keeps the booking and the coins, and can be retried', async ({
  openApp,
  parent,
  rider,
}) => {
  await grantCoins(parent, 150);
  const { bookingId, qrText } = await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openBill(page, qrText);
  await page.getByRole('switch').click();

  await openPaymentSheet(page);
  await answerPaymentSheet(page, 'Fail');

  await expect(page.getByTestId('pay-failed')).toContainText(
    'Your coins are safe',
  );
  expect((await parent.getBooking(bookingId)).status).toBe('awaiting_payment');
  expect((await parent.call<ProfileResponse>('GET /me')).coins).toBe(150);
  await openPaymentSheet(page);
  await answerPaymentSheet(page, 'Succeed');
  await expect(page.getByTestId('receipt-amount')).toHaveText('₹1,949 paid');
});

test("another parent's QR is rejected", async ({
  createParent,
  openApp,
  parent,
  rider,
}) => {
  const otherBill = await prepareBill(await createParent(), rider);
  await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openScanner(page);

  await scanQrCode(page, otherBill.qrText);

  await expect(page.getByTestId('scan-error')).toContainText(
    'This code is not for your booking',
  );
});

test('the downloaded invoice lists only the kept pieces', async ({
  openApp,
  parent,
  rider,
}) => {
  const { items } = await rider.prepareTrial(
    parent,
    'paid',
    item => item.price_paise === 120_000 && item.size_code === '3-4Y',
  );
  const page = await openApp(parent);
  await openNewestBooking(page);
  await page.getByRole('button', { name: 'View receipt' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download invoice' }).click();

  const pdfPath = await (await download).path();
  const invoiceText = execFileSync('pdftotext', [pdfPath, '-'], {
    encoding: 'utf8',
  });
  const listedItems = items.filter(
    item =>
      invoiceText.includes(item.name) && invoiceText.includes(item.size_code),
  );
  expect(listedItems).toMatchObject([
    { name: 'Stardust Tulle Skirt', outcome: 'kept' },
  ]);
});

test('with the camera denied, the typed code opens the bill', async ({
  openApp,
  parent,
  rider,
}) => {
  const { shortCode } = await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openScanner(page);
  await denyCameraAccess(page);

  await submitShortCode(page, shortCode.toLowerCase());

  await expect(page.getByTestId('pay-total')).toContainText('₹2,099');
});

test('a changed mark invalidates the open bill', async ({
  openApp,
  parent,
  rider,
}) => {
  const { bookingId, qrText } = await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openBill(page, qrText);

  await rider.markItems(bookingId, () => true);

  await expect(page.getByText('Your list has changed')).toBeVisible();
  await expect(page.getByTestId('pay-submit')).toBeHidden();
});

test('paying after a closed checkout reuses its attempt', async ({
  openApp,
  parent,
  rider,
}) => {
  const { bookingId, qrText } = await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openBill(page, qrText);
  await openPaymentSheet(page);
  await answerPaymentSheet(page, 'Close');
  await expect(page.getByText("You haven't paid yet")).toBeVisible();

  await openPaymentSheet(page);
  await answerPaymentSheet(page, 'Succeed');

  await expect(page.getByTestId('receipt-amount')).toBeVisible();
  expect(await listAttempts(parent, bookingId)).toHaveLength(1);
});

test.describe('when the webhook is lost', () => {
  const RESULTS = [
    { status: 'succeeded', expectedTestId: 'receipt-amount' },
    { status: 'failed', expectedTestId: 'pay-failed' },
    { status: 'in_progress', expectedTestId: 'pay-resume' },
  ] as const;

  for (const { status, expectedTestId } of RESULTS) {
    test(`a restart during payment shows the gateway's status '${status}'`, async ({
      openApp,
      parent,
      rider,
    }) => {
      const { bookingId, qrText } = await prepareBill(parent, rider);
      const page = await openApp(parent);
      await openBill(page, qrText);
      await openPaymentSheet(page);
      await setGatewayStatusWithoutWebhook(parent, bookingId, status);

      await restartApp(page);

      await expect(page.getByTestId(expectedTestId)).toBeVisible();
    });
  }

  test('a payment made as the connection drops is confirmed when it returns', async ({
    openApp,
    parent,
    rider,
  }) => {
    const { bookingId, qrText } = await prepareBill(parent, rider);
    const page = await openApp(parent);
    await openBill(page, qrText);
    await openPaymentSheet(page);
    await setGatewayStatusWithoutWebhook(parent, bookingId, 'succeeded');
    await setApiReachable(page, false);
    await answerPaymentSheet(page, 'Close');
    await expect(page.getByText('Checking your payment')).toBeVisible();

    await setApiReachable(page, true);

    await expect(page.getByTestId('receipt-amount')).toHaveText('₹2,099 paid');
  });
});
