import type { Route } from '@playwright/test';

import type { GiftListResponse } from '../../src/store/api/generated';
import { buildPage } from '../../test/builders/createBuilder';
import {
  buildRedemption,
  buildReferral,
  buildRewardEntry,
  buildRewards,
} from '../../test/builders/rewards';
import { captureScreen, type Page, test } from '../support';
import { LONG_ADDRESS, UNSERVED_ADDRESS } from '../support/bookingSteps';
import { openFromYouTab } from '../support/youTab';

const LONG_FIRST_NAME = 'Lakshmipriyadarshinivenkatasubramaniyamm';

const REWARDS = buildRewards({
  coins: 150,
  gems: 20,
  items: [
    buildRewardEntry({ id: '1' }),
    buildRewardEntry({ id: '2', currency: 'gem', delta: 10 }),
    buildRewardEntry({
      id: '3',
      delta: -50,
      reason: 'redeem',
      subject: '10211',
      created_at: '2026-12-12T06:30:00Z',
    }),
  ],
});

function setResponse(page: Page, path: string, json: unknown) {
  return page.route(`**/api${path}`, route => route.fulfill({ json }));
}

test('Rewards and the redeem sheet', async ({ openApp, parent }) => {
  await parent.addAddress();
  await parent.addAddress({ ...UNSERVED_ADDRESS, ...LONG_ADDRESS });
  const page = await openApp(parent);
  await setResponse(page, '/rewards', REWARDS);
  await openFromYouTab(page, 'rewards');
  await page.getByTestId('ledger-row').first().waitFor();
  await captureScreen(page, 'rewards');

  await page.getByRole('button', { name: 'Storybook: Redeem' }).click();
  await captureScreen(page, 'redeem-gift');

  await page.getByTestId('redeem-confirm').click();
  await page.getByText("You don't have enough gems yet").waitFor();
  await captureScreen(page, 'redeem-gift-refused');

  await page.getByRole('button', { name: 'Change address' }).click();
  await page.getByRole('radio', { name: LONG_ADDRESS.label }).click();
  await page.getByTestId('redeem-sheet').waitFor();
  await captureScreen(page, 'redeem-gift-address-not-served');
});

test('Rewards with redeemed gifts, a sold-out gift and long content', async ({
  openApp,
  parent,
}) => {
  const { items: gifts } = await parent.call<GiftListResponse>('GET /gifts');
  const page = await openApp(parent);
  await setResponse(page, '/rewards', {
    ...REWARDS,
    coins: 123_456,
    items: [
      buildRewardEntry({
        id: '4',
        currency: 'gem',
        delta: -20,
        reason: 'gift',
        subject: 'Storybook',
      }),
      buildRewardEntry({ id: '5', subject: LONG_FIRST_NAME }),
      ...REWARDS.items,
    ],
  });
  await setResponse(page, '/gifts', {
    items: [
      {
        ...gifts[0],
        title: 'Jumbo beeswax crayon set in a tin',
        is_sold_out: true,
      },
      ...gifts.slice(1),
    ],
  });
  await setResponse(
    page,
    '/gift-redemptions',
    buildPage([
      buildRedemption({ id: '1', gift: gifts[1] }),
      buildRedemption({
        id: '2',
        gift: gifts[0],
        gem_cost: 10,
        status: 'delivered',
      }),
    ]),
  );
  await openFromYouTab(page, 'rewards');
  await page.getByText('Sold out').waitFor();
  await captureScreen(page, 'rewards-sold-out');

  await page
    .getByText('Your gifts')
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'rewards-history');

  await page.getByRole('button', { name: 'Storybook: Redeem' }).click();
  await captureScreen(page, 'redeem-gift-no-address');
});

test('Rewards while loading, failed and empty', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  const pendingRoute = new Promise<Route>(resolve =>
    page.route('**/api/rewards', resolve, { times: 1 }),
  );
  await openFromYouTab(page, 'rewards');
  await captureScreen(page, 'rewards-loading');

  await (await pendingRoute).fulfill({ status: 500 });
  await page.getByTestId('error-state').waitFor();
  await captureScreen(page, 'rewards-error');

  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'rewards-empty');
});

test('Refer & Earn', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await setResponse(
    page,
    '/referrals',
    buildPage([
      buildReferral({ id: '1', first_name: 'Aditi' }),
      buildReferral({ id: '2', first_name: 'Meera', status: 'rewarded' }),
      buildReferral({ id: '3', first_name: 'Sneha', status: 'rewarded' }),
      buildReferral({ id: '4', first_name: LONG_FIRST_NAME }),
    ]),
  );
  await openFromYouTab(page, 'referrals');
  await page.getByText('Aditi').waitFor();
  await captureScreen(page, 'referrals');

  await page
    .getByText('Your referrals')
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'referrals-long-name');
});

test('Refer & Earn with a failed and an empty list', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await page.route(
    '**/api/referrals',
    route => route.fulfill({ status: 500 }),
    { times: 1 },
  );
  await openFromYouTab(page, 'referrals');
  await page
    .getByRole('button', { name: 'Try again' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'referrals-error');

  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('No referrals yet').waitFor();
  await captureScreen(page, 'referrals-empty');
});
