import type { Page } from '@playwright/test';

import { readSignInCode } from './preview';

export async function requestSignInCode(page: Page, phone: string) {
  await page
    .getByRole('button', { name: 'Continue with phone number' })
    .click();
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  return readSignInCode(page);
}

/** A complete code submits itself. */
export async function enterSignInCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
}

export async function signIn(page: Page, phone: string) {
  await enterSignInCode(page, await requestSignInCode(page, phone));
}

export function getWrongCode(correctCode: string) {
  return correctCode === '482917' ? '482918' : '482917';
}

export async function fillOnboardingForm(
  page: Page,
  name: string,
  referralCode = '',
) {
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Referral code').fill(referralCode);
  await page.getByRole('checkbox').check();
}

export async function completeOnboarding(
  page: Page,
  name: string,
  referralCode?: string,
) {
  await fillOnboardingForm(page, name, referralCode);
  await page.getByRole('button', { name: 'Create account' }).click();
}
