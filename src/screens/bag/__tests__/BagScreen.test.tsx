import { screen } from '@testing-library/react-native';

import { buildBagItem } from '../../../../test/builders/bag';
import {
  buildBooking,
  buildBookingSummary,
} from '../../../../test/builders/bookings';
import { buildLook } from '../../../../test/builders/catalog';
import { buildChild } from '../../../../test/builders/children';
import { buildPage } from '../../../../test/builders/createBuilder';
import { FakeBag } from '../../../../test/FakeBag';
import { FakeServer } from '../../../../test/FakeServer';
import { recordRenderedText } from '../../../../test/recordRenderedText';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime } from '../../../../test/timers';
import { POLLING_INTERVAL_MS } from '../../../hooks/useBookingEvents';

const TOP = buildBagItem({ piece_id: 'top', name: 'Top' });
const SKIRT = buildBagItem({ piece_id: 'skirt', name: 'Skirt' });
const KURTA = buildBagItem({
  child_id: 'child-2',
  piece_id: 'kurta',
  name: 'Kurta',
  size_code: '7-8Y',
});
const SOLD_OUT_KURTA = { ...KURTA, is_sold_out: true };
const SETTLE_MS = 500;

let server: FakeServer;
let bag: FakeBag;

async function openBag() {
  const { user } = renderApp({ server, initialRoute: 'Bag' });
  await screen.findByTestId('bag-count');

  async function pressButton(name: string) {
    await user.press(await screen.findByRole('button', { name }));
    await advanceTime(SETTLE_MS);
  }
  return { pressButton, user };
}

beforeEach(() => {
  server = new FakeServer();
  bag = new FakeBag([KURTA, TOP, SKIRT]).attachTo(server);
  server.setResponse('GET /children', {
    items: [buildChild(), buildChild({ id: 'child-2', name: 'Kabir' })],
  });
});

it('groups the pieces by child', async () => {
  await openBag();

  const [firstGroup, secondGroup] = screen.getAllByTestId('bag-group');
  expect(firstGroup).toHaveTextContent(/Anaya2 piecesTop.*Skirt/);
  expect(secondGroup).toHaveTextContent(/Kabir1 pieceKurta/);
});

it("opens a piece's look for the child that the piece is for", async () => {
  server.setResponse('GET /looks/:id', buildLook());
  const { user } = await openBag();

  await user.press(screen.getByText('Kurta'));

  expect(await screen.findByText(/in Kabir's size/)).toBeOnTheScreen();
});

it("shows another phone's edits when the tab opens again", async () => {
  const { user } = await openBag();
  await user.press(screen.getByTestId('tab-home'));
  bag.setItems([TOP]);
  await advanceTime(60_000);

  await user.press(screen.getByTestId('tab-bag'));

  expect(await screen.findByText('1 of 15')).toBeOnTheScreen();
});

describe('removing a piece', () => {
  it('lowers the count before the server responds', async () => {
    server.setDelay('PUT /bag', 10 * SETTLE_MS);
    const { pressButton } = await openBag();

    await pressButton('Remove Top, 3-4Y');

    expect(screen.getByTestId('bag-count')).toHaveTextContent('2 of 15');
  });

  it('re-renders no other row', async () => {
    const takeRenderedText = recordRenderedText();
    const { pressButton } = await openBag();
    expect(takeRenderedText()).toContain('Skirt');

    await pressButton('Remove Top, 3-4Y');

    expect(takeRenderedText()).not.toContain('Skirt');
  });

  it('can be undone', async () => {
    const { pressButton } = await openBag();
    await pressButton('Remove Top, 3-4Y');
    expect(bag.listPieceIds()).not.toContain('top');

    await pressButton('Undo');

    expect(bag.listPieceIds()).toContain('top');
  });

  it('offers no undo if the piece is sold out', async () => {
    bag.setItems([SOLD_OUT_KURTA]);
    const { pressButton } = await openBag();

    await pressButton('Remove Kurta, 7-8Y');

    expect(screen.getByText('Removed from your bag')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('reports that the change is unsaved until a retry succeeds', async () => {
    server.setError('PUT /bag', 503, 'service_unavailable');
    const { pressButton } = await openBag();
    await pressButton('Remove Top, 3-4Y');
    const notice = screen.getByText("Your changes aren't saved yet");
    bag.attachTo(server);

    await pressButton('Try again');

    expect(notice).not.toBeOnTheScreen();
  });
});

it('explains a refused addition until the parent dismisses it', async () => {
  bag.soldOutPieceIds.add('top');
  const { pressButton } = await openBag();
  await pressButton('Remove Top, 3-4Y');
  await pressButton('Undo');
  const notice = screen.getByTestId('bag-rejections');
  expect(notice).toHaveTextContent(/Top \(3-4Y\) just sold out/);

  await pressButton('OK');

  expect(notice).not.toBeOnTheScreen();
});

describe('"Book trial"', () => {
  beforeEach(() => {
    server.setError('GET /slots', 503, 'service_unavailable');
  });

  it('opens the booking form', async () => {
    const { pressButton } = await openBag();

    await pressButton('Book trial');

    expect(screen.getByTestId('book-trial-screen')).toBeOnTheScreen();
  });

  it('is disabled when the bag is empty', async () => {
    bag.setItems([]);

    await openBag();

    expect(screen.getByRole('button', { name: 'Book trial' })).toBeDisabled();
  });

  it('is disabled with an explanation during an open trial', async () => {
    server.setResponse('GET /bookings', buildPage([buildBookingSummary()]));

    await openBag();

    await screen.findByText('You have a trial in progress');
    expect(screen.getByRole('button', { name: 'Book trial' })).toBeDisabled();
  });

  it('is enabled once the open trial has closed', async () => {
    server.setResponse('GET /bookings', buildPage([buildBookingSummary()]));
    await openBag();
    await screen.findByText('You have a trial in progress');

    server.setResponse(
      'GET /bookings/:id',
      buildBooking({ status: 'closed', is_open: false }),
    );
    await advanceTime(POLLING_INTERVAL_MS);

    expect(
      await screen.findByRole('button', {
        name: 'Book trial',
        disabled: false,
      }),
    ).toBeOnTheScreen();
  });

  it('names a sold-out piece first', async () => {
    bag.setItems([TOP, SKIRT, SOLD_OUT_KURTA]);
    const { pressButton } = await openBag();

    await pressButton('Book trial');

    expect(
      screen.getByText(
        "We no longer have Kabir's Kurta in 7-8Y. Remove it and book the other 2?",
      ),
    ).toBeOnTheScreen();
  });

  it('continues without the sold-out piece once the parent agrees', async () => {
    bag.setItems([TOP, SOLD_OUT_KURTA]);
    const { pressButton } = await openBag();
    await pressButton('Book trial');

    await pressButton('Continue');

    expect(screen.getByTestId('book-trial-screen')).toBeOnTheScreen();
    expect(bag.listPieceIds()).toEqual(['top']);
  });

  it('stays in the bag when every piece is sold out', async () => {
    bag.setItems([SOLD_OUT_KURTA]);
    const { pressButton, user } = await openBag();
    await pressButton('Book trial');

    await user.press(screen.getByLabelText('Remove'));

    expect(
      await screen.findByText('Your Trial Bag is empty'),
    ).toBeOnTheScreen();
  });
});
