import type { SignInCodeResponse } from '../../src/store/api/generated';
import {
  captureScreen,
  expect,
  generatePhone,
  setApiReachable,
  test,
} from '../support';
import { editResponse } from '../support/responses';
import {
  enterSignInCode,
  fillOnboardingForm,
  getWrongCode,
  requestSignInCode,
  signIn,
} from '../support/signInSteps';

const REQUEST_CODE_URL = '**/api/auth/request-code';

test('welcome and phone number', async ({ openApp }) => {
  const page = await openApp();
  await page.getByTestId('welcome-screen').waitFor();
  await captureScreen(page, 'welcome');

  await page.getByTestId('welcome-continue').click();
  await page.getByLabel('Mobile number').fill('+91-98765-43210');
  await captureScreen(page, 'phone');

  await page.getByLabel('Mobile number').fill('98765');
  await page.getByTestId('phone-submit').click();
  await captureScreen(page, 'phone-invalid');

  await page.route(REQUEST_CODE_URL, route =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '1500' },
      json: { code: 'rate_limited' },
    }),
  );
  await page.getByLabel('Mobile number').fill('9876543210');
  await page.getByTestId('phone-submit').click();
  await expect(page.getByText('Try again in 25 minutes.')).toBeVisible();
  await captureScreen(page, 'phone-rate-limited');

  await setApiReachable(page, false);
  await page.getByTestId('phone-submit').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'phone-offline');
});

test('code', async ({ openApp }) => {
  const page = await openApp();
  await editResponse<SignInCodeResponse>(page, REQUEST_CODE_URL, body => {
    body.resend_after_seconds = 30;
  });
  const code = await requestSignInCode(page, '9876543210');
  await page.getByTestId('code-screen').waitFor();
  await captureScreen(page, 'code');

  await enterSignInCode(page, getWrongCode(code));
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await captureScreen(page, 'code-wrong');
});

test('onboarding', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, generatePhone());
  await page.getByLabel('Your name').fill('Priya Nair');
  await page.getByTestId('onboarding-submit').click();
  await expect(page.getByText('Tick the box')).toBeInViewport();
  await captureScreen(page, 'onboarding-consent-missing');

  await fillOnboardingForm(page, 'Priya Nair', 'M4RT8K2D');
  await captureScreen(page, 'onboarding');

  await page.getByTestId('onboarding-submit').click();
  await expect(page.getByText("We don't know that code")).toBeVisible();
  await captureScreen(page, 'onboarding-unknown-referral-code');
});
