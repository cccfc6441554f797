import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLookCard } from '../../../../test/builders/catalog';
import { buildChild } from '../../../../test/builders/children';
import { buildPage } from '../../../../test/builders/createBuilder';
import { FakeServer } from '../../../../test/FakeServer';
import { renderApp } from '../../../../test/renderApp';
import { SLOW_REQUEST_MS, type OccasionId } from '../../../store/api';

const FIRST_PAGE = { items: [buildLookCard()], next_cursor: 'page-2' };
const LAST_PAGE = buildPage([
  buildLookCard({ id: 'look-2', title: 'Ruby Ribbons' }),
]);

let server: FakeServer;

function setTwoPages() {
  server.setHandler('GET /looks', ({ params }) => ({
    data: params.cursor === 'page-2' ? LAST_PAGE : FIRST_PAGE,
  }));
}

function renderOccasion(occasionId: OccasionId = 'partywear') {
  return renderApp({
    server,
    initialRoute: 'Occasion',
    params: { occasionId },
  });
}

beforeEach(() => {
  server = new FakeServer();
  server.setResponse('GET /looks', buildPage([buildLookCard()]));
});

it("requests the active child's looks for the occasion once", async () => {
  renderOccasion();
  await screen.findByText('Stardust Twirl');

  expect(server.getRequests('GET /looks')).toMatchObject([
    { params: { occasion: 'partywear', child: 'child-1' } },
  ]);
});

it("does not show the previous occasion's looks while loading", async () => {
  const { user } = renderOccasion();
  await screen.findByText('Stardust Twirl');
  server.setDelay('GET /looks', SLOW_REQUEST_MS);

  await user.press(screen.getByRole('button', { name: 'Shoes and footwear' }));

  expect(screen.getByTestId('look-grid-skeleton')).toBeOnTheScreen();
  expect(screen.queryByText('Stardust Twirl')).not.toBeOnTheScreen();
});

it("does not show the previous child's looks while loading", async () => {
  server.setResponse('GET /children', {
    items: [buildChild(), buildChild({ id: 'child-2', name: 'Kabir' })],
  });
  const { user } = renderOccasion();
  await screen.findByText('Stardust Twirl');
  server.setDelay('GET /looks', SLOW_REQUEST_MS);

  await user.press(screen.getByText('For Anaya · 3-4Y'));
  await user.press(screen.getByRole('radio', { name: /Kabir/ }));

  expect(await screen.findByText('For Kabir · 3-4Y')).toBeOnTheScreen();
  expect(screen.queryByText('Stardust Twirl')).not.toBeOnTheScreen();
});

it('offers another child when no look fits', async () => {
  server.setResponse('GET /looks', buildPage([]));
  const { user } = renderOccasion();
  await screen.findByText('No looks in this size yet');

  await user.press(screen.getByRole('button', { name: 'Change child' }));

  expect(screen.getByText('Who are we dressing?')).toBeOnTheScreen();
});

it('shows the saved looks under a banner after an offline restart', async () => {
  const { restartApp } = renderOccasion();
  await screen.findByText('Stardust Twirl');
  server.setReachable(false);

  await restartApp();

  expect(await screen.findByText('Showing saved looks')).toBeOnTheScreen();
  expect(await screen.findByText('Stardust Twirl')).toBeOnTheScreen();
});

describe('paging', () => {
  it('appends the next page at the end of the list', async () => {
    setTwoPages();
    renderOccasion();

    fireEvent(await screen.findByTestId('look-grid'), 'endReached');

    expect(await screen.findByText('Ruby Ribbons')).toBeOnTheScreen();
    expect(screen.getByText('Stardust Twirl')).toBeOnTheScreen();
  });

  it('retries a page that failed', async () => {
    server.setHandler('GET /looks', ({ params }) =>
      params.cursor ? { status: 502 } : { data: FIRST_PAGE },
    );
    const { user } = renderOccasion();
    fireEvent(await screen.findByTestId('look-grid'), 'endReached');
    const retryButton = await screen.findByText('Try again');
    setTwoPages();

    await user.press(retryButton);

    expect(await screen.findByText('Ruby Ribbons')).toBeOnTheScreen();
  });

  it('replaces the looks on a pull to refresh', async () => {
    renderOccasion();
    const grid = await screen.findByTestId('look-grid');
    server.setResponse('GET /looks', LAST_PAGE);

    await act(() => grid.props.refreshControl.props.onRefresh());

    expect(await screen.findByText('Ruby Ribbons')).toBeOnTheScreen();
    expect(screen.queryByText('Stardust Twirl')).not.toBeOnTheScreen();
  });
});

describe('footwear for a child without a shoe size', () => {
  async function submitShoeSize() {
    const { user } = renderOccasion('footwear');
    await user.press(await screen.findByText('Add shoe size'));
    await user.press(await screen.findByRole('radio', { name: /EU26/ }));
    await user.press(screen.getByRole('button', { name: 'Use EU26' }));
  }

  beforeEach(() => {
    server.setResponse('GET /children', {
      items: [buildChild({ shoe_size: null })],
    });
    server.setResponse('PUT /children/:id', buildChild());
  });

  it('asks for the size instead of requesting looks', async () => {
    renderOccasion('footwear');

    await screen.findByText("What's Anaya's shoe size?");
    expect(server.getRequests('GET /looks')).toEqual([]);
  });

  it("saves the size with the child's other details unchanged", async () => {
    await submitShoeSize();

    expect(server.getRequests('PUT /children/:id')[0]?.body).toEqual({
      name: 'Anaya',
      dob: '2023-08-14',
      gender: 'girl',
      size_code: '3-4Y',
      shoe_size: 'EU26',
    });
  });

  it('lists the looks once the size is saved', async () => {
    await submitShoeSize();

    expect(await screen.findByText('Stardust Twirl')).toBeOnTheScreen();
  });

  it('keeps the selection when saving fails', async () => {
    server.setError('PUT /children/:id', 500, 'internal_error');

    await submitShoeSize();

    await screen.findByText('Something went wrong on our side');
    expect(screen.getByRole('radio', { name: /EU26/ })).toBeChecked();
  });
});
