import type { BagResponse } from '../../src/store/api/generated';
import {
  calculateDob,
  captureScreen,
  expect,
  restartApp,
  setApiReachable,
  startApp,
  test,
} from '../support';
import {
  fillBag,
  openBagTab,
  openLook,
  openOccasion,
} from '../support/browsing';
import { editResponse, failRequests, holdRequests } from '../support/responses';

const BAG_URL = '**/api/bag';

test('empty bag', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await openBagTab(page);
  await expect(page.getByText('Your Trial Bag is empty')).toBeVisible();
  await captureScreen(page, 'bag-empty');
});

test('bag while it loads and after a failure', async ({ page, parent }) => {
  await holdRequests(page, BAG_URL);
  await startApp(page, parent);
  await openBagTab(page);
  await captureScreen(page, 'bag-loading');

  await failRequests(page, BAG_URL);
  await restartApp(page);
  await openBagTab(page);
  await expect(page.getByTestId('error-state')).toBeVisible();
  await captureScreen(page, 'bag-error');
});

test('bag with a sold-out piece', async ({ openApp, parent }) => {
  await parent.addLookToBag(await parent.addChild(), {
    sizeCodes: ['3-4Y', '4-5Y'],
  });
  const kabir = await parent.addChild({
    name: 'Kabir',
    gender: 'boy',
    dob: calculateDob(88),
    size_code: '7-8Y',
    shoe_size: null,
  });
  await parent.addLookToBag(kabir, {
    occasion: 'wedding',
    title: 'Midnight Baraat',
  });
  const page = await openApp(parent);
  await editResponse<BagResponse>(page, BAG_URL, ({ items }) => {
    items.at(-1)!.is_sold_out = true;
  });
  await restartApp(page);
  await openBagTab(page);
  await expect(page.getByText('Sold out in 7-8Y')).toBeVisible();
  await captureScreen(page, 'bag-sold-out');

  await page.getByTestId('bag-book-trial').click();
  await captureScreen(page, 'bag-sold-out-dialog');
  await page.getByRole('button', { name: 'Not now' }).click();

  const removeButton = page.getByRole('button', { name: /^Remove/ }).first();
  await failRequests(page, BAG_URL);
  await removeButton.click();
  await captureScreen(page, 'bag-unsaved');

  await setApiReachable(page, false);
  await removeButton.click();
  await captureScreen(page, 'bag-offline-undo');
});

test('bag during an open trial', async ({ openApp, parent }) => {
  const child = await parent.addChild();
  await parent.addLookToBag(child);
  await parent.bookBag();
  await fillBag(parent, child, 3);
  const page = await openApp(parent);
  await openBagTab(page);
  await expect(page.getByText('You have a trial in progress')).toBeVisible();
  await captureScreen(page, 'bag-open-trial');
});

test('full bag with refused pieces', async ({ openApp, parent }) => {
  const child = await parent.addChild({
    name: 'Venkatalakshmi Subramanyam Krishnamurthy',
  });
  const page = await openApp(parent);
  await openOccasion(page, 'partywear');
  await openLook(page, 'Stardust Twirl');
  await fillBag(parent, child, 14);
  await page.getByTestId('look-add-all').click();
  await expect(page.getByTestId('snackbar')).toBeVisible();
  await captureScreen(page, 'look-pieces-refused');

  await page.getByRole('button', { name: /^Trial Bag/ }).click();
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await captureScreen(page, 'bag-full-long-name');
});
