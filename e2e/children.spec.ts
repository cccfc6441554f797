import { expect, type Page, test } from './support';
import { confirmSize, fillChildForm, openChildren } from './support/childSteps';

test.describe('a child added from the switcher', () => {
  async function addSecondChild(page: Page) {
    await page.getByTestId('home-child-switcher').click();
    await page.getByRole('button', { name: 'Add a child' }).click();
    await fillChildForm(page, { name: 'ಕಬೀರ್', ageMonths: 86, gender: 'Boy' });
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByTestId('home-child-switcher')).toBeVisible();
  }

  test.beforeEach(({ parent }) => parent.addChild());

  test('becomes the active child', async ({ openApp, parent }) => {
    const page = await openApp(parent);

    await addSecondChild(page);

    await expect(page.getByTestId('home-child-switcher')).toContainText('ಕಬೀರ್');
  });

  test('gets the usual size for the age', async ({ openApp, parent }) => {
    const page = await openApp(parent);

    await addSecondChild(page);

    await expect(page.getByTestId('home-child-switcher')).toContainText('7-8Y');
  });
});

test('an edited size shows in the list', async ({ openApp, parent }) => {
  await parent.addChild();
  const page = await openApp(parent);
  await openChildren(page);
  await page.getByRole('button', { name: 'Edit Anaya' }).click();

  await page.getByRole('button', { name: 'Clothing size' }).click();
  await confirmSize(page, '4-5Y');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Edit Anaya' })).toContainText(
    '3 years · 4-5Y · EU26',
  );
});

test('a future date of birth gets a message at the field', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await page.getByTestId('home-add-child').click();

  await page.getByLabel('Date of birth').fill('4-7-2999');

  await expect(
    page.getByText("The date of birth can't be in the future."),
  ).toBeVisible();
});

test('a deleted child leaves the list', async ({ openApp, parent }) => {
  await parent.addChild();
  await parent.addChild({ name: 'Mira' });
  const page = await openApp(parent);
  await openChildren(page);
  await page.getByRole('button', { name: 'Edit Anaya' }).click();

  await page.getByTestId('child-delete').click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByTestId('child-form-screen')).toBeHidden();
  await expect(page.getByTestId('children-card')).toHaveText([/Mira/]);
});

test('a child with pieces in an open trial cannot be deleted', async ({
  openApp,
  parent,
}) => {
  await parent.bookSampleTrial();
  const page = await openApp(parent);
  await openChildren(page);
  await page.getByRole('button', { name: 'Edit Anaya' }).click();

  await page.getByTestId('child-delete').click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByText('Anaya has a trial in progress')).toBeVisible();
});
