import { screen } from '@testing-library/react-native';

import {
  buildLook,
  buildLookCard,
  buildLookPiece,
} from '../../../../test/builders/catalog';
import { buildChild } from '../../../../test/builders/children';
import { buildPage } from '../../../../test/builders/createBuilder';
import { TEST_API_URL } from '../../../../test/createTestDependencies';
import { buildBagItems, FakeBag } from '../../../../test/FakeBag';
import { FakeServer } from '../../../../test/FakeServer';
import { recordRenderedText } from '../../../../test/recordRenderedText';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime } from '../../../../test/timers';
import { SLOW_REQUEST_MS, type LookPieceResponse } from '../../../store/api';

const TOP = buildLookPiece({
  id: 'top',
  name: 'Top',
  adjacent_sizes: [{ id: 'larger-top', size_code: '4-5Y', price_paise: 100 }],
});
const SKIRT = buildLookPiece({ id: 'skirt', name: 'Skirt' });
const SHOES = buildLookPiece({ id: 'shoes', name: 'Shoes', size_code: 'EU26' });
const LATENCY_MS = 2_000;

let server: FakeServer;
let bag: FakeBag;

function setPieces(pieces: LookPieceResponse[]) {
  server.setResponse('GET /looks/:id', buildLook({ pieces }));
}

async function openLook() {
  const { user } = renderApp({
    server,
    initialRoute: 'Occasion',
    params: { occasionId: 'partywear' },
  });
  await user.press(await screen.findByTestId('look-card'));

  async function pressControl(label: string) {
    await user.press(await screen.findByLabelText(label));
  }
  return { pressControl, user };
}

beforeEach(() => {
  server = new FakeServer();
  bag = new FakeBag().attachTo(server);
  server.setDelay('PUT /bag', LATENCY_MS);
  server.setResponse('GET /looks', buildPage([buildLookCard()]));
  setPieces([TOP, SKIRT]);
});

describe('loading', () => {
  it("opens with its card's title and image before the response", async () => {
    server.setDelay('GET /looks/:id', LATENCY_MS);

    await openLook();

    expect(screen.getByRole('heading')).toHaveTextContent('Stardust Twirl');
    expect(screen.getByTestId('look-image')).toHaveProp('source', [
      { uri: TEST_API_URL + buildLookCard().image },
    ]);
  });

  it('offers a retry when the request is slow', async () => {
    server.setDelay('GET /looks/:id', 2 * SLOW_REQUEST_MS);
    const { user } = await openLook();
    await advanceTime(SLOW_REQUEST_MS);
    server.setDelay('GET /looks/:id', 0);

    await user.press(screen.getByText('Try again'));

    expect(await screen.findByText('Skirt')).toBeOnTheScreen();
  });

  it('reports that the look has been withdrawn', async () => {
    server.setError('GET /looks/:id', 404, 'not_found');

    await openLook();

    expect(
      await screen.findByText('This look is no longer available'),
    ).toBeOnTheScreen();
  });
});

it('offers no adjacent size for a piece that is not in the bag', async () => {
  await openLook();
  await screen.findByText('Top');

  expect(screen.queryByText('Also try 4-5Y')).not.toBeOnTheScreen();
});

describe('adding a piece', () => {
  it('updates the button and the count before the server responds', async () => {
    const { pressControl } = await openLook();

    await pressControl('Add to Trial Bag: Top');

    expect(screen.getByText('In your bag')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trial Bag, 1 piece')).toBeOnTheScreen();
  });

  it('re-renders no other row or card', async () => {
    const takeRenderedText = recordRenderedText();
    const { pressControl } = await openLook();
    await advanceTime(LATENCY_MS);
    expect(takeRenderedText()).toContain('Skirt');

    await pressControl('Add to Trial Bag: Top');
    await advanceTime(LATENCY_MS);

    const renderedText = takeRenderedText();
    expect(renderedText).toContain('In your bag');
    expect(renderedText).not.toContain('Skirt');
    expect(renderedText).not.toContain('Add to Trial Bag');
    expect(renderedText).not.toContain('Stardust Twirl');
  });

  it('is reversed by a second press', async () => {
    const { pressControl } = await openLook();

    await pressControl('Add to Trial Bag: Top');
    await pressControl('In your bag: Top. Remove');
    await advanceTime(2 * LATENCY_MS);

    expect(bag.listPieceIds()).toEqual([]);
  });

  it('offers the adjacent size', async () => {
    const { pressControl } = await openLook();

    await pressControl('Add to Trial Bag: Top');
    await pressControl('Also try 4-5Y: Top');
    await advanceTime(2 * LATENCY_MS);

    expect(bag.listPieceIds()).toEqual(['top', 'larger-top']);
  });

  it('is refused when the bag is full', async () => {
    bag.setItems(buildBagItems(15));
    const { pressControl } = await openLook();

    await pressControl('Add to Trial Bag: Top');

    expect(screen.getByText('Your Trial Bag is full')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trial Bag, 15 pieces')).toBeOnTheScreen();
  });

  it('names the piece and the reason when the server refuses it', async () => {
    bag.soldOutPieceIds.add('top');
    const { pressControl } = await openLook();

    await pressControl('Add to Trial Bag: Top');
    await advanceTime(LATENCY_MS);

    expect(screen.getByText('Top (3-4Y) just sold out.')).toBeOnTheScreen();
  });

  it('shows the piece as sold out after such a refusal', async () => {
    const { pressControl } = await openLook();
    await screen.findByText('Top');
    bag.soldOutPieceIds.add('top');
    setPieces([SKIRT, { ...TOP, availability: 'sold_out' }]);

    await pressControl('Add to Trial Bag: Top');
    await advanceTime(LATENCY_MS);

    expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  });
});

describe('"Add whole look"', () => {
  it('adds only the available pieces', async () => {
    setPieces([TOP, SKIRT, { ...SHOES, availability: 'sold_out' }]);
    const { pressControl } = await openLook();
    await screen.findByText('Top');

    await pressControl('Add whole look');
    await advanceTime(LATENCY_MS);

    expect(bag.listPieceIds()).toEqual(['top', 'skirt']);
  });

  it('fills the bag only to its limit', async () => {
    bag.setItems(buildBagItems(14));
    const { pressControl } = await openLook();
    await screen.findByText('Top');

    await pressControl('Add whole look');

    expect(screen.getByLabelText('Trial Bag, 15 pieces')).toBeOnTheScreen();
  });

  it('reports how many pieces it added when not all fit', async () => {
    bag.setItems(buildBagItems(14));
    const { pressControl } = await openLook();
    await screen.findByText('Top');

    await pressControl('Add whole look');

    expect(screen.getByText('We added 1 of 2 pieces.')).toBeOnTheScreen();
  });

  it('navigates to the bag once every piece is in it', async () => {
    const { pressControl } = await openLook();
    await screen.findByText('Top');

    await pressControl('Add whole look');
    await pressControl('View Trial Bag');

    expect(await screen.findByTestId('bag-count')).toHaveTextContent('2 of 15');
  });
});

it('offers the shoes once a missing shoe size is saved', async () => {
  server.setResponse('GET /children', {
    items: [buildChild({ shoe_size: null })],
  });
  server.setResponse('PUT /children/:id', buildChild());
  setPieces([
    { ...SHOES, size_code: null, availability: 'shoe_size_required' },
  ]);
  const { pressControl, user } = await openLook();
  await pressControl('Add shoe size');
  setPieces([SHOES]);

  await user.press(await screen.findByRole('radio', { name: /EU26/ }));
  await pressControl('Use EU26');

  expect(
    await screen.findByLabelText('Add to Trial Bag: Shoes'),
  ).toBeOnTheScreen();
});
