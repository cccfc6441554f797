import { expect, type Page, restartApp, test } from './support';
import { completeTrial } from './support/bookingSteps';
import { openFromYouTab } from './support/youTab';

async function confirmDeletion(page: Page) {
  await page.getByTestId('delete-account-submit').click();
  await page.getByTestId('dialog-confirm').click();
}

test('an edited name is shown on the You tab', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await openFromYouTab(page, 'edit-name');

  await page.getByTestId('profile-name').fill('  Priya   Menon ');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByTestId('you-screen').getByText('Priya Menon'),
  ).toBeVisible();
});

test('a parent who signed out stays signed out after a restart', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await openFromYouTab(page, 'sign-out');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('welcome-screen')).toBeVisible();

  await restartApp(page);

  await expect(page.getByTestId('welcome-screen')).toBeVisible();
});

test('deleting the account ends its session', async ({
  openApp,
  parent,
  rider,
}) => {
  await completeTrial(parent, rider);
  const page = await openApp(parent);
  await openFromYouTab(page, 'delete-account');

  await confirmDeletion(page);

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  await expect(parent.call('GET /me')).rejects.toThrow('status 401');
});

test('an open trial disables deletion and links to the trial', async ({
  openApp,
  parent,
}) => {
  await parent.bookSampleTrial();
  const page = await openApp(parent);

  await openFromYouTab(page, 'delete-account');

  await expect(page.getByTestId('delete-account-submit')).toBeDisabled();
  await page.getByRole('button', { name: 'View trial' }).click();
  await expect(page.getByTestId('booking-detail-screen')).toBeVisible();
});

test('deletion is refused for a trial that another phone has just booked', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await openFromYouTab(page, 'delete-account');
  await page.getByTestId('delete-account-submit').click();
  await parent.bookSampleTrial();

  await page.getByTestId('dialog-confirm').click();

  await expect(
    page.getByText('Finish or cancel it before you delete.'),
  ).toBeVisible();
  expect(await parent.call('GET /me')).toMatchObject({ name: 'Priya Nair' });
});
