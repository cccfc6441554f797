import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setAppState } from '../../../../test/appState';
import { buildLook } from '../../../../test/builders/catalog';
import { FakeServer } from '../../../../test/FakeServer';
import { renderWithStore } from '../../../../test/renderWithStore';
import { advanceTime } from '../../../../test/timers';
import { SLOW_REQUEST_MS, useGetLookQuery } from '../../../store/api';
import { QueryView } from '../QueryView';

const ROUTE = 'GET /looks/:id';
const look = buildLook();

function LookTitle({ childId = 'child-1' }) {
  const query = useGetLookQuery({ lookId: look.id, child: childId });
  return (
    <QueryView
      query={query}
      skeleton={<Text>Skeleton</Text>}
      errorTitle="Load failed"
    >
      {({ title }) => <Text>{title}</Text>}
    </QueryView>
  );
}

async function refetchQueries() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(100);
}

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.setResponse(ROUTE, look);
});

it('shows the skeleton until the data arrives', async () => {
  server.setDelay(ROUTE, 500);

  await renderWithStore(<LookTitle />, server);

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
  expect(await screen.findByText(look.title)).toBeOnTheScreen();
});

it('does not show the data of a previous argument', async () => {
  await renderWithStore(<LookTitle />, server);
  await screen.findByText(look.title);
  server.setDelay(ROUTE, 500);

  screen.rerender(<LookTitle childId="child-2" />);

  expect(screen.queryByText(look.title)).not.toBeOnTheScreen();
});

it('shows the offline state without a network', async () => {
  server.setOnline(false);

  await renderWithStore(<LookTitle />, server);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('loads the data on a retry after a server error', async () => {
  server.setError(ROUTE, 500, 'internal_error');
  const { user } = await renderWithStore(<LookTitle />, server);
  await screen.findByText('Load failed');
  server.setResponse(ROUTE, look);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(look.title)).toBeOnTheScreen();
});

it('keeps the data after a failed refetch', async () => {
  await renderWithStore(<LookTitle />, server);
  await screen.findByText(look.title);
  server.setError(ROUTE, 500, 'internal_error');

  await refetchQueries();

  expect(screen.getByText(look.title)).toBeOnTheScreen();
});

it('hides data that the server no longer has', async () => {
  await renderWithStore(<LookTitle />, server);
  await screen.findByText(look.title);
  server.setError(ROUTE, 404, 'not_found');

  await refetchQueries();

  expect(screen.getByTestId('error-state')).toBeOnTheScreen();
});

describe('a slow request', () => {
  async function renderSlowState() {
    server.setDelay(ROUTE, Infinity);
    const { user } = await renderWithStore(<LookTitle />, server);
    await screen.findByText(
      'This is taking a while',
      {},
      { timeout: SLOW_REQUEST_MS + 1_000, interval: 500 },
    );
    return user;
  }

  it('is replaced by a new request on a retry', async () => {
    const user = await renderSlowState();
    server.setDelay(ROUTE, 0);

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(look.title)).toBeOnTheScreen();
  });

  it('shows the skeleton again during a retry', async () => {
    const user = await renderSlowState();

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Skeleton')).toBeOnTheScreen();
  });
});
