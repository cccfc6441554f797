import type { RedemptionListResponse } from '../src/store/api/generated';
import {
  expect,
  type Page,
  type ParentClient,
  restartApp,
  runFlaskCommand,
  test as base,
} from './support';
import { completeTrial, fillAddressForm } from './support/bookingSteps';
import { openFromYouTab } from './support/youTab';

/** `friend` joined with the referral code of `parent`. */
const test = base.extend<{ friend: ParentClient }>({
  friend: async ({ createParent, parent }, provide) =>
    provide(
      await createParent({
        name: 'Meera Rao',
        referral_code: parent.profile.referral_code,
      }),
    ),
});

async function expectBalances(page: Page, coins: number, gems: number) {
  const rewardsScreen = page.getByTestId('rewards-screen');
  await expect(rewardsScreen.getByTestId('balance-coin-amount')).toHaveText(
    String(coins),
  );
  await expect(rewardsScreen.getByTestId('balance-gem-amount')).toHaveText(
    String(gems),
  );
}

async function openRedeemSheet(page: Page) {
  await openFromYouTab(page, 'rewards');
  await page.getByRole('button', { name: 'Crayon set: Redeem' }).click();
}

test.describe('referrals', () => {
  test("a friend's first paid booking gives both accounts 100 coins and 10 gems", async ({
    openApp,
    parent,
    friend,
    rider,
  }) => {
    await completeTrial(friend, rider);

    for (const account of [parent, friend]) {
      const page = await openApp(account);
      await openFromYouTab(page, 'rewards');
      await expectBalances(page, 100, 10);
    }
  });

  test("a friend's second paid booking adds nothing to either account", async ({
    openApp,
    parent,
    friend,
    rider,
  }) => {
    await completeTrial(friend, rider);

    await completeTrial(friend, rider);

    for (const account of [parent, friend]) {
      const page = await openApp(account);
      await openFromYouTab(page, 'rewards');
      await expectBalances(page, 100, 10);
      await expect(page.getByTestId('ledger-row')).toHaveCount(2);
    }
  });

  test('the You tab shows a reward that arrived while the app was open', async ({
    openApp,
    parent,
    friend,
    rider,
  }) => {
    const page = await openApp(parent);
    await page.getByTestId('tab-you').click();
    await expect(page.getByTestId('balance-coin-amount')).toHaveText('0');
    await page.getByTestId('tab-orders').click();

    await completeTrial(friend, rider);
    await page.getByTestId('tab-you').click();

    await expect(page.getByTestId('balance-coin-amount')).toHaveText('100');
  });

  test('a rewarded friend is listed by first name only', async ({
    openApp,
    parent,
    friend,
    rider,
  }) => {
    await completeTrial(friend, rider);
    const page = await openApp(parent);

    await openFromYouTab(page, 'referrals');

    const row = page.getByTestId('referral-row');
    await expect(row.getByText('Meera', { exact: true })).toBeVisible();
    await expect(row).toContainText('Rewarded');
  });
});

test.describe('gifts', () => {
  test.beforeEach(({ friend, rider }) => completeTrial(friend, rider));

  test('a double click redeems a gift once, for its gems', async ({
    openApp,
    friend,
  }) => {
    const page = await openApp(friend);
    await openRedeemSheet(page);

    await page.getByTestId('redeem-confirm').dblclick();

    await expectBalances(page, 100, 0);
    await expect(page.getByTestId('redemption-row')).toContainText(
      'Being sent',
    );
  });

  test('a gift that the shop has delivered is shown as delivered', async ({
    openApp,
    friend,
  }) => {
    const page = await openApp(friend);
    await openRedeemSheet(page);
    await page.getByTestId('redeem-confirm').click();
    await page.getByTestId('redemption-row').waitFor();

    const { items } = await friend.call<RedemptionListResponse>(
      'GET /gift-redemptions',
    );
    await runFlaskCommand('gifts', 'mark-delivered', items[0]!.id);
    await restartApp(page);
    await openFromYouTab(page, 'rewards');

    await expect(page.getByTestId('redemption-row')).toContainText('Delivered');
  });

  test('a retry after a lost response redeems once', async ({
    openApp,
    friend,
  }) => {
    const page = await openApp(friend);
    await page.route(
      '**/api/gifts/*/redeem',
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await openRedeemSheet(page);
    await page.getByTestId('redeem-confirm').click();
    await expect(page.getByTestId('redeem-sheet')).toContainText(
      "You're offline",
    );

    await page.getByTestId('redeem-confirm').click();

    await expect(page.getByText('Crayon set is yours')).toBeVisible();
    await expect(page.getByTestId('redemption-row')).toHaveCount(1);
  });

  test('a parent without an address adds one and returns to the gift', async ({
    openApp,
    parent,
  }) => {
    const page = await openApp(parent);
    await openRedeemSheet(page);

    await page.getByTestId('redeem-add-address').click();
    await expect(page.getByTestId('redeem-sheet')).toBeHidden();
    await fillAddressForm(page, {
      label: "Nani's",
      line1: '12, Lake View',
      area: 'Indiranagar',
      pincode: '560038',
    });
    await page.getByTestId('address-save').click();
    await page.getByTestId('redeem-confirm').click();

    await expect(page.getByText("We'll send it to Nani's.")).toBeVisible();
  });
});
