import { buildProfile } from '../../test/builders/accounts';
import { captureScreen, expect, test } from '../support';
import { openFromYouTab } from '../support/youTab';

test('You, the name form and the sign-out dialog', async ({
  openApp,
  parent,
}) => {
  await parent.addChild();
  await parent.addChild({ name: 'Kabir', gender: 'boy' });
  await parent.addAddress();
  await parent.addAddress({ label: "Nani's" });
  const page = await openApp(parent);
  await page.route('**/api/me', route =>
    route.fulfill({ json: buildProfile({ coins: 150, gems: 20 }) }),
  );

  await page.getByTestId('tab-you').click();
  await expect(page.getByTestId('balance-coin-amount')).toHaveText('150');
  await page.getByText('Get 100 coins').waitFor();
  await captureScreen(page, 'you');

  await page.getByTestId('you-sign-out').click();
  await captureScreen(page, 'you-sign-out');
  await page.getByTestId('dialog-cancel').click();

  await page.getByTestId('you-edit-name').click();
  await captureScreen(page, 'edit-name');
  await page.getByTestId('profile-name').clear();
  await page.getByTestId('profile-save').click();
  await captureScreen(page, 'edit-name-invalid');
});

test('You with a long name, six children and large balances, offline', async ({
  openApp,
  parent,
}) => {
  for (const name of ['Anaya', 'Kabir', 'Mira', 'Vihaan', 'Saanvi', 'Ishaan']) {
    await parent.addChild({ name });
  }
  const page = await openApp(parent);
  const profile = buildProfile({
    name: 'Lakshmipriyadarshini Venkatasubramaniyam',
    coins: 123_456,
    gems: 1_230,
  });
  await page.route('**/api/me', route => route.fulfill({ json: profile }));

  await page.getByTestId('tab-you').click();
  await page.getByText('1,23,456').waitFor();
  await page.getByText('Get 100 coins').waitFor();
  await captureScreen(page, 'you-long-content');
  await page.context().setOffline(true);
  await captureScreen(page, 'you-offline');
});

test('Delete account', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await openFromYouTab(page, 'delete-account');
  await captureScreen(page, 'delete-account');

  await page.getByTestId('delete-account-submit').click();
  await captureScreen(page, 'delete-account-confirmation');

  await parent.bookSampleTrial();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('delete-account-view-trial').waitFor();
  await captureScreen(page, 'delete-account-open-trial');
});
