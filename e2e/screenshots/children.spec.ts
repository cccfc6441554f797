import { calculateDob, captureScreen, setApiReachable, test } from '../support';
import {
  confirmSize,
  fillChildForm,
  openChildren,
} from '../support/childSteps';

const LONG_NAME = 'Venkata Lakshmi Annapoorneshwari Chinmay';

test('adding a child', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await openChildren(page);
  await captureScreen(page, 'children-empty');

  await page.getByTestId('children-add').click();
  await captureScreen(page, 'child-form-empty');
  await page.getByTestId('child-save').click();
  await captureScreen(page, 'child-form-errors');

  await fillChildForm(page, { name: 'Anaya', ageMonths: 41, gender: 'Girl' });
  await page.getByTestId('child-clothing-size').click();
  await captureScreen(page, 'child-form-clothing-size');
  await confirmSize(page, '3-4Y');
  await page.getByTestId('child-shoe-size').click();
  await page.getByTestId('size-option-EU26').click();
  await captureScreen(page, 'child-form-shoe-size');
  await confirmSize(page, 'EU26');
  await captureScreen(page, 'child-form');

  await setApiReachable(page, false);
  await page.getByTestId('child-save').click();
  await captureScreen(page, 'child-form-offline');
});

test('deleting a child', async ({ openApp, parent }) => {
  await parent.bookSampleTrial();
  await parent.addChild({
    name: 'Kabir',
    dob: calculateDob(86),
    gender: 'boy',
    size_code: '7-8Y',
    shoe_size: null,
  });
  const page = await openApp(parent);
  await openChildren(page);
  await captureScreen(page, 'children');

  await page.getByTestId('children-card').first().click();
  await page.getByTestId('child-delete').click();
  await captureScreen(page, 'child-delete');
  await page.getByTestId('dialog-confirm').click();
  await page.getByRole('button', { name: 'View trial' }).waitFor();
  await captureScreen(page, 'child-delete-blocked');
});

test('six children and a long name', async ({ openApp, parent }) => {
  for (const name of [LONG_NAME, 'ಅನನ್ಯಾ', 'मीरा', 'Tara', 'Zoya', 'Ira']) {
    await parent.addChild({ name });
  }
  const page = await openApp(parent);
  await openChildren(page);
  await captureScreen(page, 'children-stress');

  await page.getByTestId('children-card').first().click();
  await page.getByTestId('child-delete').click();
  await captureScreen(page, 'child-delete-stress');
});
