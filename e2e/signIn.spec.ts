import type { ReferralListResponse } from '../src/store/api/generated';
import {
  expect,
  generatePhone,
  restartApp,
  RIDER_PHONE,
  test,
} from './support';
import {
  completeOnboarding,
  enterSignInCode,
  getWrongCode,
  requestSignInCode,
  signIn,
} from './support/signInSteps';
import { openFromYouTab } from './support/youTab';

test('a first sign-in asks for a name and consent, then for a child', async ({
  openApp,
}) => {
  const page = await openApp();

  await signIn(page, generatePhone().replace('+91', '0'));
  await completeOnboarding(page, 'Meera Rao');

  await expect(page.getByTestId('child-form-screen')).toBeVisible();
});

test("a friend's code, typed in lower case, records the referral", async ({
  openApp,
  parent,
}) => {
  const page = await openApp();
  await signIn(page, generatePhone());

  await completeOnboarding(
    page,
    'Meera Rao',
    parent.profile.referral_code.toLowerCase(),
  );

  await expect(page.getByTestId('child-form-screen')).toBeVisible();
  const { items } = await parent.call<ReferralListResponse>('GET /referrals');
  expect(items).toMatchObject([{ first_name: 'Meera', status: 'joined' }]);
});

test('a returning parent reaches Home after correcting a wrong code', async ({
  openApp,
  parent,
}) => {
  await parent.addChild();
  const page = await openApp();
  const code = await requestSignInCode(page, parent.profile.phone);
  await enterSignInCode(page, getWrongCode(code));
  await expect(page.getByText("That code isn't right")).toBeVisible();

  await enterSignInCode(page, code);

  await expect(page.getByTestId('home-child-switcher')).toContainText('Anaya');
});

test("a rider's number opens the rider's trials", async ({ openApp }) => {
  const page = await openApp();

  await signIn(page, RIDER_PHONE);

  await expect(page.getByTestId('rider-today-screen')).toBeVisible();
});

test('a session revoked while the app is open returns to Welcome', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await openFromYouTab(page, 'edit-name');
  await page.getByLabel('Your name', { exact: true }).fill('Priya Menon');
  await parent.call('POST /auth/signout');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('welcome-screen')).toBeVisible();
});

test('the next account on a phone sees nothing of the last one', async ({
  openApp,
  parent,
}) => {
  await parent.bookSampleTrial();
  await parent.addLookToBag(await parent.addChild({ name: 'Mira' }));
  const page = await openApp(parent);
  const readStorage = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await expect.poll(readStorage).toContain('Anaya');
  await openFromYouTab(page, 'sign-out');
  await page.getByTestId('dialog-confirm').click();

  await signIn(page, generatePhone());
  await completeOnboarding(page, 'Meera Rao');
  await page.getByTestId('child-form-screen').waitFor();
  await restartApp(page);

  await expect(page.getByText('Add a child to see looks')).toBeVisible();
  await expect(page.getByTestId('open-trial-card')).toBeHidden();
  await expect(page.getByTestId('tab-bag')).toHaveAccessibleName('Bag');
  expect(await readStorage()).not.toMatch(
    /Priya|Anaya|Mira|Palm Court|Stardust/,
  );
});
