/** The parent's steps from Booking Detail to the payment sheet. */
import type { Page } from '@playwright/test';

import type {
  AttemptListResponse,
  BookingResponse,
} from '../../src/store/api/generated';
import { callApi } from './ApiClient';
import { openNewestBooking } from './bookingSteps';
import type { ParentClient } from './ParentClient';
import { scanQrCode } from './preview';
import type { RiderClient } from './RiderClient';
import { runFlaskCommand } from './runFlaskCommand';

/** Takes a trial to its QR. In the default one, two of five pieces are kept, for ₹899 and ₹1,200. */
export async function prepareBill(
  parent: ParentClient,
  rider: RiderClient,
  booking?: BookingResponse,
) {
  const { id: bookingId } = booking ?? (await parent.bookSampleTrial());
  await rider.advanceBooking(parent, bookingId, 'awaiting_payment');
  const { id: qrText, short_code: shortCode } =
    await rider.createPaymentRequest(bookingId);
  return { bookingId, qrText, shortCode };
}

export async function grantCoins(parent: ParentClient, coinCount: number) {
  await runFlaskCommand(
    'dev',
    'grant-coins',
    parent.profile.id,
    String(coinCount),
  );
}

export async function openScanner(page: Page) {
  await openNewestBooking(page);
  await page.getByRole('button', { name: "Scan rider's QR" }).click();
}

export async function openBill(page: Page, qrText: string) {
  await openScanner(page);
  await scanQrCode(page, qrText);
  await page.getByTestId('pay-total').waitFor();
}

export async function openPaymentSheet(page: Page) {
  await page.getByTestId('pay-submit').click();
  await page.getByRole('dialog', { name: 'Test payment' }).waitFor();
}

export async function submitShortCode(page: Page, shortCode: string) {
  await page.getByTestId('scan-code-input').fill(shortCode);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Newest first. */
export async function listAttempts(parent: ParentClient, bookingId: string) {
  const { items } = await parent.call<AttemptListResponse>(
    `GET /bookings/${bookingId}/payment-attempts`,
  );
  return items;
}

/** Changes the newest attempt at the gateway. The server learns of it only when it asks. */
export async function setGatewayStatusWithoutWebhook(
  parent: ParentClient,
  bookingId: string,
  status: 'failed' | 'in_progress' | 'succeeded',
) {
  const [attempt] = await listAttempts(parent, bookingId);
  await callApi(`POST /dev/gateway/orders/${attempt?.gateway_order_id}`, {
    status,
    notify_server: false,
  });
}
