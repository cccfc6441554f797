import { calculateDob, expect, test, type Page } from './support';
import { openLook, openOccasion } from './support/browsing';

function recordApiRequests(page: Page) {
  const paths: string[] = [];
  page.on('request', request => {
    const { pathname } = new URL(request.url());
    if (/^\/api\/(?!media\/)/.test(pathname)) {
      paths.push(pathname);
    }
  });
  return paths;
}

test('Home asks a new account to add a child and shows no looks', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);

  await expect(page.getByText('Add a child to see looks')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a child' })).toBeVisible();
  await expect(page.getByTestId(/^home-occasion-|^look-card$/)).toHaveCount(0);
});

test("Partywear lists only the looks for a three-year-old's age and size", async ({
  openApp,
  parent,
}) => {
  await parent.addChild({ dob: calculateDob(40), size_code: '3-4Y' });
  const page = await openApp(parent);

  await openOccasion(page, 'partywear');

  // "Cherry on Top" has stock in 3-4Y, but its age range ends at 35 months.
  const titles = page.getByTestId('look-card-title');
  await expect
    .poll(async () => (await titles.allInnerTexts()).sort())
    .toEqual([
      'Golden Hour',
      'Midnight Stars',
      'Polka Soirée',
      'Ruby Ribbons',
      'Stardust Twirl',
      'Sugar Plum',
    ]);
});

test("a look for the child's age is omitted without stock in the child's size", async ({
  openApp,
  parent,
}) => {
  await parent.addChild({ dob: calculateDob(40), size_code: '8-9Y' });
  const page = await openApp(parent);

  await openOccasion(page, 'partywear');

  await expect(page.getByText('Stardust Twirl')).toBeVisible();
  await expect(page.getByText('Ruby Ribbons')).toHaveCount(0);
});

test('footwear asks for a missing shoe size and then lists shoes', async ({
  openApp,
  parent,
}) => {
  await parent.addChild({ shoe_size: null });
  const page = await openApp(parent);
  await openOccasion(page, 'footwear');

  await page.getByRole('button', { name: 'Add shoe size' }).click();
  await page.getByRole('radio', { name: 'EU26' }).click();
  await page.getByRole('button', { name: 'Use EU26' }).click();

  await expect(page.getByText('For Anaya · EU26')).toBeVisible();
  await expect(page.getByTestId('look-card').first()).toBeVisible();
});

test("a swipe shows the look's next picture", async ({ openApp, parent }) => {
  await parent.addChild();
  const page = await openApp(parent);
  await openOccasion(page, 'partywear');
  await openLook(page, 'Stardust Twirl');

  await page.mouse.move(370, 300);
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByTestId('look-carousel')).toHaveAttribute(
    'aria-valuetext',
    '2 of 4',
  );
});

test('navigating from launch to a look repeats no request', async ({
  openApp,
  parent,
}) => {
  await parent.addChild();
  const page = await openApp(parent);
  await expect(page.getByTestId('home-content')).toBeVisible();
  await page.reload({ waitUntil: 'commit' });
  const paths = recordApiRequests(page);

  await openOccasion(page, 'partywear');
  await openLook(page, 'Stardust Twirl');

  expect(paths).toContain('/api/children');
  expect(paths).toEqual([...new Set(paths)]);
});
