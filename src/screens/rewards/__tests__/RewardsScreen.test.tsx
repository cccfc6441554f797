import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildPage } from '../../../../test/builders/createBuilder';
import {
  buildGift,
  buildRedemption,
  buildRewardEntry,
  buildRewards,
} from '../../../../test/builders/rewards';
import { FakeServer } from '../../../../test/FakeServer';
import { renderApp } from '../../../../test/renderApp';
import type { RewardEntryResponse } from '../../../store/api';

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

function renderRewards() {
  return renderApp({ server, initialRoute: 'Rewards' });
}

it('loads every section with one retry', async () => {
  server.setError('GET /rewards', 500, 'internal_error');
  server.setError('GET /gifts', 500, 'internal_error');
  const { user } = renderRewards();
  await screen.findByText("We couldn't load your rewards");
  server.setResponse('GET /rewards', buildRewards());
  server.setResponse('GET /gifts', { items: [buildGift()] });

  await user.press(screen.getByText('Try again'));

  expect(await screen.findByText('Wooden Spinning Top')).toBeOnTheScreen();
});

describe('the ledger', () => {
  it.each<[string, Partial<RewardEntryResponse>]>([
    ["Meera's first order", { subject: 'Meera' }],
    ["A friend's first order", { subject: null }],
    ['Your first order', { subject: null, is_own_first_order: true }],
    ['Used on trial No. 10211', { reason: 'redeem', subject: '10211' }],
    ['Redeemed for Storybook', { reason: 'gift', subject: 'Storybook' }],
  ])('describes an entry as "%s"', async (expectedTitle, fields) => {
    server.setResponse(
      'GET /rewards',
      buildRewards({ items: [buildRewardEntry(fields)] }),
    );

    renderRewards();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each<[string, string, Partial<RewardEntryResponse>]>([
    ['−150', 'coins', { currency: 'coin', delta: -150 }],
    ['+10', 'gems', { currency: 'gem', delta: 10 }],
  ])('shows an amount as %s %s', async (amount, unit, fields) => {
    server.setResponse(
      'GET /rewards',
      buildRewards({ items: [buildRewardEntry(fields)] }),
    );

    renderRewards();

    const row = within(await screen.findByTestId('ledger-row'));
    expect(row.getByText(amount)).toBeOnTheScreen();
    expect(row.getByText(unit)).toBeOnTheScreen();
  });

  it('appends the next page at the end of the list', async () => {
    server.setHandler('GET /rewards', ({ params }) => ({
      data: params.cursor
        ? buildRewards({
            items: [buildRewardEntry({ id: 'entry-2', subject: 'Sneha' })],
          })
        : buildRewards({ items: [buildRewardEntry()], next_cursor: 'entry-1' }),
    }));
    renderRewards();

    fireEvent(await screen.findByTestId('rewards-list'), 'endReached');

    expect(await screen.findByText("Sneha's first order")).toBeOnTheScreen();
    expect(screen.getByText("Meera's first order")).toBeOnTheScreen();
  });

  it('navigates to Refer & Earn while it is empty', async () => {
    const { user } = renderRewards();

    await user.press(await screen.findByText('Nothing here yet'));

    expect(await screen.findByText('Share your code')).toBeOnTheScreen();
  });
});

describe('the gifts', () => {
  it('shows how many gems are missing', async () => {
    server.setResponse('GET /rewards', buildRewards({ gems: 19 }));
    server.setResponse('GET /gifts', { items: [buildGift({ gem_cost: 20 })] });

    renderRewards();

    expect(
      await screen.findByRole('button', { name: /1 more gem$/ }),
    ).toBeDisabled();
  });

  it('marks a sold-out gift that the parent can afford', async () => {
    server.setResponse('GET /rewards', buildRewards({ gems: 50 }));
    server.setResponse('GET /gifts', {
      items: [buildGift({ is_sold_out: true })],
    });

    renderRewards();

    expect(
      await screen.findByRole('button', { name: /Sold out/ }),
    ).toBeDisabled();
  });

  it('reports that the shop offers no gift', async () => {
    renderRewards();

    expect(await screen.findByText('No gifts right now')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Being sent'],
    ['delivered', 'Delivered'],
  ] as const)('labels a %s redemption "%s"', async (status, expectedLabel) => {
    server.setResponse(
      'GET /gift-redemptions',
      buildPage([buildRedemption({ status })]),
    );

    renderRewards();

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });
});
