import { expect, restartApp, setApiReachable, test } from './support';

test('a cold start without the API opens signed in, with the saved bag', async ({
  openApp,
  parent,
}) => {
  await parent.addLookToBag(await parent.addChild());
  const page = await openApp(parent);
  const bagTab = page.getByRole('tab', { name: 'Bag, 3 pieces' });
  await expect(bagTab).toBeVisible();

  await setApiReachable(page, false);
  await restartApp(page);

  await expect(bagTab).toBeVisible();
});

test('a revoked session returns to the welcome screen', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await expect(page.getByTestId('home-screen')).toBeVisible();

  await parent.call('POST /auth/signout');
  await restartApp(page);

  await expect(page.getByTestId('welcome-screen')).toBeVisible();
});

test("a rider's session opens the rider's trials", async ({
  openApp,
  rider,
}) => {
  const page = await openApp(rider);

  await expect(page.getByTestId('rider-today-screen')).toBeVisible();
});
