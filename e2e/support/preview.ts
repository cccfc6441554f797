/** Controls the preview's stand-ins for the phone. */
import { expect, type Page } from '@playwright/test';

import { PREVIEW_URL } from './environment';

/** Longer than the interval at which the app writes its state to storage. */
const PERSISTENCE_DELAY_MS = 500;

// Images stay reachable because a phone reads them from its disk cache.
const API_REQUEST_PATTERN = new RegExp(`^${PREVIEW_URL}/api/(?!media/)`);

/** Unlike `context.setOffline`, this lets the page reload. */
export async function setApiReachable(page: Page, isReachable: boolean) {
  if (isReachable) {
    await page.unroute(API_REQUEST_PATTERN);
  } else {
    await page.route(API_REQUEST_PATTERN, route => route.abort());
  }
}

/** A cold start that keeps the token and storage. */
export async function restartApp(page: Page) {
  await page.waitForTimeout(PERSISTENCE_DELAY_MS);
  await page.reload();
}

export async function readSignInCode(page: Page) {
  const message = page.getByTestId('preview-message');
  await expect(message).toBeVisible();
  return extractSignInCode(await message.innerText());
}

export function extractSignInCode(messageText: string) {
  const code = /\b\d{6}\b/.exec(messageText)?.[0];
  if (!code) {
    throw new Error(`The message '${messageText}' has no 6-digit code.`);
  }
  return code;
}

export async function scanQrCode(page: Page, qrText: string) {
  const input = page.getByLabel('QR text');
  await input.fill(qrText);
  await input.press('Enter');
}

export async function denyCameraAccess(page: Page) {
  await page.getByRole('button', { name: 'Deny camera' }).click();
}

export async function answerPaymentSheet(
  page: Page,
  answer: 'Succeed' | 'Fail' | 'Close',
) {
  await page
    .getByRole('dialog', { name: 'Test payment' })
    .getByRole('button', { name: answer })
    .click();
}
