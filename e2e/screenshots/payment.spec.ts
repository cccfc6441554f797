import type {
  PaymentRequestResponse,
  ReceiptResponse,
} from '../../src/store/api/generated';
import {
  answerPaymentSheet,
  captureScreen,
  denyCameraAccess,
  expect,
  restartApp,
  scanQrCode,
  setApiReachable,
  test,
} from '../support';
import { fillBag } from '../support/browsing';
import {
  grantCoins,
  openBill,
  openPaymentSheet,
  openScanner,
  prepareBill,
  setGatewayStatusWithoutWebhook,
  submitShortCode,
} from '../support/paymentSteps';
import { editResponse, failRequests, holdRequests } from '../support/responses';

const PAYMENT_REQUEST_URL = '**/api/payment-requests/*';
const RECEIPT_URL = '**/api/bookings/*/receipt';
const LONG_NAME = 'Lakshminarayani Venkatasubramaniam Iyeri';

test('scanner', async ({ createParent, openApp, parent, rider }) => {
  const otherBill = await prepareBill(await createParent(), rider);
  const { qrText, shortCode } = await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openScanner(page);
  await captureScreen(page, 'scan');

  await scanQrCode(page, otherBill.qrText);
  await page.getByTestId('scan-error').waitFor();
  await captureScreen(page, 'scan-wrong-booking');

  await scanQrCode(page, 'upi://pay?pa=shop@bank');
  await captureScreen(page, 'scan-unknown-qr');

  await setApiReachable(page, false);
  await scanQrCode(page, qrText);
  await page.getByTestId('offline-state').waitFor();
  await captureScreen(page, 'scan-offline');

  await setApiReachable(page, true);
  await page.getByTestId('scan-enter-code').click();
  await captureScreen(page, 'scan-enter-code');

  await parent.payRequest(qrText);
  await submitShortCode(page, shortCode);
  await page.getByTestId('receipt-amount').waitFor();
  await captureScreen(page, 'receipt-already-paid');
});

test('permission prompt and no camera', async ({ openApp, parent, rider }) => {
  await prepareBill(parent, rider);
  const page = await openApp(parent);
  for (const access of ['pending', 'unavailable']) {
    await page.goto(`/?camera=${access}`);
    await openScanner(page);
    await captureScreen(page, `scan-camera-${access}`);
  }
});

test('camera denied', async ({ openApp, parent, rider }) => {
  await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openScanner(page);
  await denyCameraAccess(page);
  await page.getByTestId('scan-code-input').fill('7KQ4M2XD');
  await captureScreen(page, 'scan-camera-denied');

  await submitShortCode(page, '7KQ4M2XD');
  await expect(page.getByText("We don't know that code")).toBeVisible();
  await captureScreen(page, 'scan-unknown-code');

  await Promise.allSettled(
    Array.from({ length: 10 }, () =>
      parent.call('GET /payment-requests/by-code/7KQ4M2XD'),
    ),
  );
  await submitShortCode(page, '7KQ4M2XD');
  await expect(page.getByText('Too many tries')).toBeVisible();
  await captureScreen(page, 'scan-too-many-misses');
});

test('paying', async ({ openApp, parent, rider }) => {
  await grantCoins(parent, 150);
  const { bookingId, qrText } = await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openBill(page, qrText);
  await page.getByRole('switch').click();
  await captureScreen(page, 'pay');

  await setApiReachable(page, false);
  await page.getByTestId('offline-state').waitFor();
  await captureScreen(page, 'pay-offline');

  await setApiReachable(page, true);
  await openPaymentSheet(page);
  await answerPaymentSheet(page, 'Close');
  await expect(page.getByText("You haven't paid yet")).toBeVisible();
  await captureScreen(page, 'pay-checkout-closed');

  await openPaymentSheet(page);
  await answerPaymentSheet(page, 'Fail');
  await page.getByTestId('pay-failed').waitFor();
  await captureScreen(page, 'pay-failed');

  await openPaymentSheet(page);
  await setGatewayStatusWithoutWebhook(parent, bookingId, 'in_progress');
  await setApiReachable(page, false);
  await answerPaymentSheet(page, 'Close');
  await page.getByTestId('pay-progress').waitFor();
  await captureScreen(page, 'pay-checking-offline');

  await setApiReachable(page, true);
  await page.getByTestId('pay-resume').waitFor();
  await captureScreen(page, 'pay-in-progress');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByTestId('payment-pending').waitFor();
  await captureScreen(page, 'payment-notice-pending');

  await setGatewayStatusWithoutWebhook(parent, bookingId, 'succeeded');
  await page.getByRole('button', { name: 'View receipt' }).click();
  await page.getByTestId('receipt-amount').waitFor();
  await captureScreen(page, 'receipt');
});

test('changed bill', async ({ openApp, parent, rider }) => {
  const { bookingId, qrText } = await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openBill(page, qrText);
  await openPaymentSheet(page);
  await rider.markItems(bookingId, () => true);
  await answerPaymentSheet(page, 'Succeed');
  await page.getByTestId('pay-screen').getByTestId('payment-refund').waitFor();
  await captureScreen(page, 'pay-changed-with-refund');
});

test('expired, loading and failed bill', async ({ openApp, parent, rider }) => {
  const { qrText } = await prepareBill(parent, rider);
  const page = await openApp(parent);
  await openBill(page, qrText);
  await failRequests(page, `${PAYMENT_REQUEST_URL}/pay`);
  await page.getByTestId('pay-submit').click();
  await page.getByTestId('error-banner').waitFor();
  await captureScreen(page, 'pay-start-error');

  await page.route(PAYMENT_REQUEST_URL, route =>
    route.fulfill({ status: 410, json: { code: 'payment_request_expired' } }),
  );
  await page.getByTestId('pay-unpayable').waitFor();
  await captureScreen(page, 'pay-expired');

  await holdRequests(page, PAYMENT_REQUEST_URL);
  await restartApp(page);
  await page.getByTestId('pay-skeleton').waitFor();
  await captureScreen(page, 'pay-loading');

  await holdRequests(page, RECEIPT_URL);
  await parent.payRequest(qrText);
  await page.getByTestId('receipt-skeleton').waitFor();
  await captureScreen(page, 'receipt-loading');
});

test('15 pieces, long names and a large amount', async ({
  createParent,
  openApp,
  rider,
}) => {
  const parent = await createParent({ name: LONG_NAME });
  await fillBag(parent, await parent.addChild({ name: LONG_NAME }), 15);
  const booking = await parent.bookBag();
  await rider.advanceBooking(
    parent,
    booking.id,
    'awaiting_payment',
    () => true,
  );
  const { qrText } = await prepareBill(parent, rider, booking);
  const page = await openApp(parent);
  const amounts = { subtotal_paise: 12_515_600, discount_paise: 50_000 };
  await editResponse<PaymentRequestResponse>(page, PAYMENT_REQUEST_URL, body =>
    Object.assign(body, amounts, {
      amount_paise: 12_465_600,
      usable_coins: 1200,
      amount_with_coins_paise: 12_345_600,
    }),
  );
  await editResponse<ReceiptResponse>(page, RECEIPT_URL, body =>
    Object.assign(body, amounts, {
      coins_used: 1200,
      amount_paise: 12_345_600,
    }),
  );
  await openBill(page, qrText);
  await captureScreen(page, 'pay-long');

  await page.getByRole('switch').click();
  await page.getByTestId('pay-total').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pay-long-total');

  await parent.payRequest(qrText);
  await page.getByTestId('receipt-amount').waitFor();
  await captureScreen(page, 'receipt-long');
});
