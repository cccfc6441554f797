import {
  expect,
  restartApp,
  setApiReachable,
  test,
  type Page,
  type ParentClient,
} from './support';
import {
  fillBag,
  openBagTab,
  openLook,
  openOccasion,
} from './support/browsing';

async function openPartyLook(page: Page, title: string) {
  await openOccasion(page, 'partywear');
  await openLook(page, title);
}

async function addPiece(page: Page, name: string) {
  await page.getByRole('button', { name: `Add to Trial Bag: ${name}` }).click();
}

async function listStoredPieces(parent: ParentClient) {
  const { items } = await parent.getBag();
  return items.map(item => `${item.name} ${item.size_code}`).sort();
}

test('a sixteenth piece gets the full-bag message and the count stays 15', async ({
  openApp,
  parent,
}) => {
  await fillBag(parent, await parent.addChild(), 15);
  const page = await openApp(parent);
  await openPartyLook(page, 'Stardust Twirl');

  await addPiece(page, 'Pearl Button Top');

  await expect(page.getByText('Your Trial Bag is full')).toBeVisible();
  await page.getByRole('button', { name: 'View bag' }).click();
  await expect(page.getByTestId('bag-count')).toHaveText('15 of 15');
  expect((await parent.getBag()).items).toHaveLength(15);
});

test('a whole look and an adjacent size reach the server', async ({
  openApp,
  parent,
}) => {
  await parent.addChild();
  const page = await openApp(parent);
  await openPartyLook(page, 'Stardust Twirl');

  await page.getByRole('button', { name: 'Add whole look' }).click();
  await page.getByLabel('Also try 4-5Y: Pearl Button Top').click();

  await expect
    .poll(() => listStoredPieces(parent))
    .toEqual([
      'Gold Bow Mary Janes EU26',
      'Pearl Button Top 3-4Y',
      'Pearl Button Top 4-5Y',
      'Stardust Tulle Skirt 3-4Y',
    ]);
});

test('a removal can be undone', async ({ openApp, parent }) => {
  const { version } = await parent.addLookToBag(await parent.addChild());
  const page = await openApp(parent);
  await openBagTab(page);
  await page.getByLabel('Remove Pearl Button Top, 3-4Y').click();
  await expect(page.getByTestId('bag-count')).toHaveText('2 of 15');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('bag-count')).toHaveText('3 of 15');
  await expect
    .poll(() => parent.getBag())
    .toMatchObject({ version: version + 2, items: { length: 3 } });
});

test('a cold start without a connection shows the child, looks and bag last seen', async ({
  openApp,
  parent,
}) => {
  await parent.addLookToBag(await parent.addChild());
  const page = await openApp(parent);
  await openPartyLook(page, 'Stardust Twirl');

  await setApiReachable(page, false);
  await restartApp(page);

  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(page.getByTestId('home-child-switcher')).toContainText('Anaya');
  await openPartyLook(page, 'Stardust Twirl');
  await page.getByRole('button', { name: 'Trial Bag, 3 pieces' }).click();
  await expect(page.getByTestId('bag-item')).toHaveCount(3);
});

test("offline edits survive a restart and merge with another phone's", async ({
  openApp,
  parent,
}) => {
  await parent.addLookToBag(await parent.addChild(), { sizeCodes: ['3-4Y'] });
  const offlinePhone = await openApp(parent);
  await openPartyLook(offlinePhone, 'Stardust Twirl');
  await setApiReachable(offlinePhone, false);
  await addPiece(offlinePhone, 'Gold Bow Mary Janes');
  await offlinePhone.getByLabel('In your bag: Pearl Button Top').click();
  await restartApp(offlinePhone);
  await openBagTab(offlinePhone);

  const onlinePhone = await openApp(parent);
  await openPartyLook(onlinePhone, 'Ruby Ribbons');
  await addPiece(onlinePhone, 'Ruby Bow Frock');
  await expect.poll(() => listStoredPieces(parent)).toHaveLength(3);
  await setApiReachable(offlinePhone, true);

  await expect(offlinePhone.getByTestId('bag-item')).toContainText([
    'Stardust Tulle Skirt',
    'Ruby Bow Frock',
    'Gold Bow Mary Janes',
  ]);
  await expect
    .poll(() => listStoredPieces(parent))
    .toEqual([
      'Gold Bow Mary Janes EU26',
      'Ruby Bow Frock 3-4Y',
      'Stardust Tulle Skirt 3-4Y',
    ]);
});
