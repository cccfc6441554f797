import type * as Api from '../../src/store/api/generated';
import {
  calculateDob,
  captureScreen,
  expect,
  restartApp,
  setApiReachable,
  test,
  type Page,
} from '../support';
import { fillBag, openLook, openOccasion } from '../support/browsing';
import { editResponse, failRequests, holdRequests } from '../support/responses';

const LONG_NAME = 'Venkatalakshmi Subramanyam Krishnamurthy';
const LOOKS_URL = '**/api/looks?*';
const LOOK_URL = '**/api/looks/*';

async function scrollToEnd(page: Page, testId: string) {
  await page.getByTestId(testId).evaluate(element => {
    element.scrollTop = element.scrollHeight;
  });
}

test('home without children', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await expect(page.getByTestId('home-add-child')).toBeVisible();
  await captureScreen(page, 'home-no-children');

  await holdRequests(page, '**/api/children');
  await page.addInitScript(() =>
    sessionStorage.removeItem('potli:savedQueries'),
  );
  await restartApp(page);
  await expect(page.getByTestId('home-skeleton')).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('home', async ({ openApp, parent }) => {
  await parent.bookSampleTrial();
  await parent.addChild({
    name: 'Kabir',
    gender: 'boy',
    dob: calculateDob(88),
    size_code: '7-8Y',
    shoe_size: null,
  });
  const page = await openApp(parent);
  await expect(page.getByTestId('open-trial-card')).toBeVisible();
  await captureScreen(page, 'home');

  await scrollToEnd(page, 'home-content');
  await captureScreen(page, 'home-scrolled');

  await page.getByTestId('home-child-switcher').click();
  await captureScreen(page, 'home-child-switcher');

  await setApiReachable(page, false);
  await restartApp(page);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('occasion', async ({ openApp, parent }) => {
  await parent.addLookToBag(await parent.addChild({ shoe_size: null }));
  const page = await openApp(parent);
  await openOccasion(page, 'wedding');
  await expect(page.getByTestId('look-card').first()).toBeVisible();
  await captureScreen(page, 'occasion');

  await page.getByTestId('occasion-tab-footwear').click();
  await captureScreen(page, 'occasion-no-shoe-size');

  await editResponse<Api.LookListResponse>(page, LOOKS_URL, looks => {
    looks.items = [];
  });
  await page.getByTestId('occasion-tab-travel').click();
  await expect(page.getByText('No looks in this size yet')).toBeVisible();
  await captureScreen(page, 'occasion-empty');

  await failRequests(page, LOOKS_URL);
  await page.getByTestId('occasion-tab-partywear').click();
  await expect(page.getByTestId('error-state')).toBeVisible();
  await captureScreen(page, 'occasion-error');

  await holdRequests(page, LOOKS_URL);
  await page.getByTestId('occasion-tab-birthday').click();
  await captureScreen(page, 'occasion-loading');

  await setApiReachable(page, false);
  await page.getByTestId('occasion-tab-everyday').click();
  await expect(page.getByTestId('offline-state')).toBeVisible();
  await captureScreen(page, 'occasion-offline-unsaved');

  await page.getByTestId('occasion-tab-wedding').click();
  await page.getByTestId('look-card').first().click();
  await captureScreen(page, 'look-offline-unsaved');
});

test('occasion offline with a full bag', async ({ openApp, parent }) => {
  await fillBag(parent, await parent.addChild(), 14);
  const page = await openApp(parent);
  await openOccasion(page, 'partywear');
  await openLook(page, 'Stardust Twirl');
  await setApiReachable(page, false);
  await page.getByTestId('look-add-all').click();
  await captureScreen(page, 'look-offline-bag-full');

  await page.getByTestId('look-add-all').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'occasion-offline-bag-full');
});

test('look', async ({ openApp, parent }) => {
  await parent.addLookToBag(await parent.addChild());
  const page = await openApp(parent);
  await openOccasion(page, 'wedding');
  await openLook(page, 'Gulab Bagh');
  await captureScreen(page, 'look');

  await holdRequests(page, LOOK_URL);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Shagun').click();
  await captureScreen(page, 'look-loading');

  await failRequests(page, LOOK_URL);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Peach Blossom').click();
  await expect(page.getByText("We couldn't load the pieces")).toBeVisible();
  await captureScreen(page, 'look-error');

  await page.route(LOOK_URL, route => route.fulfill({ status: 404 }));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('no longer available')).toBeVisible();
  await captureScreen(page, 'look-unavailable');
});

test('look pieces', async ({ openApp, parent }) => {
  await parent.addChild({ shoe_size: null });
  const page = await openApp(parent);
  await openOccasion(page, 'wedding');
  await openLook(page, 'Gulab Bagh');
  await page.getByTestId('look-add-piece').first().click();
  await captureScreen(page, 'look-piece-added');

  await page.getByRole('checkbox').last().click();
  await scrollToEnd(page, 'look-content');
  await captureScreen(page, 'look-pieces');
});

test('long names and large prices', async ({ openApp, parent }) => {
  for (const name of [LONG_NAME, 'Kabir', 'Mira', 'आरव', 'Zoya', 'Ishaan']) {
    await parent.addChild({ name });
  }
  const page = await openApp(parent);
  const longFields = { title: LONG_NAME, price_paise: 12_345_600 };
  await editResponse<Api.LookListResponse>(page, LOOKS_URL, ({ items }) => {
    Object.assign(items[0]!, longFields);
  });
  await editResponse<Api.LookResponse>(page, LOOK_URL, look => {
    Object.assign(look, longFields);
    Object.assign(look.pieces[0]!, longFields, {
      name: LONG_NAME,
      size_code: '18-24M',
    });
  });
  await expect(page.getByTestId('home-content')).toBeVisible();
  await captureScreen(page, 'home-long-name');

  await openOccasion(page, 'festive');
  await expect(page.getByTestId('look-card').first()).toBeVisible();
  await captureScreen(page, 'occasion-long-names');

  await page.getByTestId('header-title').click();
  await captureScreen(page, 'child-switcher-six-children');

  await page.getByTestId('sheet-close').click();
  await openLook(page, LONG_NAME);
  await captureScreen(page, 'look-long-names');

  await scrollToEnd(page, 'look-content');
  await captureScreen(page, 'look-pieces-long-names');
});
