import { screen } from '@testing-library/react-native';

import { buildOffer } from '../../../../test/builders/bookings';
import { buildChild } from '../../../../test/builders/children';
import { FakeServer } from '../../../../test/FakeServer';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime } from '../../../../test/timers';
import { addDays, getToday } from '../../../utils/dates';

const KABIR = buildChild({ id: 'child-2', name: 'Kabir', gender: 'boy' });
const DELAY_MS = 10_000;

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

it('opens the child form for a parent without children', async () => {
  server.setResponse('GET /children', { items: [] });
  const { user } = renderApp({ server });

  await user.press(await screen.findByRole('button', { name: 'Add a child' }));

  expect(await screen.findByTestId('child-form-screen')).toBeOnTheScreen();
});

it('starts its requests without waiting for the children', async () => {
  server.setDelay('GET /children', DELAY_MS);

  renderApp({ server });
  await screen.findByTestId('home-skeleton');

  expect(server.requests.map(({ path }) => path)).toEqual(
    expect.arrayContaining(['/occasions', '/offers', '/bookings', '/bag']),
  );
});

it('shows the stored occasions on a warm start before any response', async () => {
  const { restartApp } = renderApp({ server });
  await screen.findByText('Partywear');
  server.setDelay('GET /:resource', DELAY_MS);

  await restartApp();

  expect(await screen.findByText('Partywear')).toBeOnTheScreen();
});

it('remembers the selected child after a restart', async () => {
  server.setResponse('GET /children', { items: [buildChild(), KABIR] });
  const { restartApp, user } = renderApp({ server });
  await user.press(await screen.findByTestId('home-child-switcher'));
  await user.press(screen.getByRole('radio', { name: /Kabir/ }));

  await restartApp();

  expect(await screen.findByLabelText(/Looks for Kabir/)).toBeOnTheScreen();
});

it('opens the child form from the switcher', async () => {
  const { user } = renderApp({ server });
  await user.press(await screen.findByTestId('home-child-switcher'));

  await user.press(screen.getByRole('button', { name: 'Add a child' }));

  expect(await screen.findByTestId('child-form-screen')).toBeOnTheScreen();
});

it("copies an offer's code", async () => {
  server.setResponse('GET /offers', {
    items: [buildOffer({ valid_to: getToday() })],
  });
  const { dependencies, user } = renderApp({ server });

  await user.press(await screen.findByText('15% off party bookings'));

  expect(dependencies.clipboard.copyText).toHaveBeenCalledWith('PARTY15');
});

it('hides a stored offer once it has ended', async () => {
  server.setResponse('GET /offers', {
    items: [buildOffer({ valid_to: getToday() })],
  });
  const { restartApp } = renderApp({ server });
  await screen.findByTestId('home-offer');
  server.setReachable(false);

  jest.setSystemTime(new Date(addDays(getToday(), 1)));
  await restartApp();

  await screen.findByText('Partywear');
  expect(screen.queryByTestId('home-offer')).not.toBeOnTheScreen();
});

it('shows the occasions when only the offers fail to load', async () => {
  server.setError('GET /offers', 500, 'internal_error');

  renderApp({ server });

  expect(await screen.findByText('Partywear')).toBeOnTheScreen();
});

it('recovers when the parent retries a failed load', async () => {
  server.setError('GET /children', 500, 'internal_error');
  const { user } = renderApp({ server });
  await screen.findByTestId('error-state');
  await advanceTime(DELAY_MS);
  server.setResponse('GET /children', { items: [buildChild()] });

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Partywear')).toBeOnTheScreen();
});
