import { screen } from '@testing-library/react-native';

import { buildRiderPaymentRequest } from '../../../../test/builders/rider';
import { setOnline } from '../../../../test/setOnline';
import { advanceTime } from '../../../../test/timers';
import type { ItemOutcome } from '../../../store/api';
import {
  buildItems,
  CLOSE_ROUTE,
  getButton,
  getMarkOption,
  MARK_ROUTE,
  QR_ROUTE,
  renderTrialRun,
} from './renderTrialRun';

const RESPONSE_DELAY_MS = 5_000;

function renderMarking(top: ItemOutcome, skirt: ItemOutcome) {
  return renderTrialRun({ status: 'arrived', items: buildItems(top, skirt) });
}

it('adds a kept piece to the total before the server responds', async () => {
  const { server, user } = await renderMarking('kept', 'pending');
  server.setDelay(MARK_ROUTE, RESPONSE_DELAY_MS);

  await user.press(getMarkOption('skirt', 'Kept'));

  expect(screen.getByTestId('rider-kept-total')).toHaveTextContent(/₹2,099/);
});

it('offers no QR while a piece is unmarked', async () => {
  await renderMarking('kept', 'pending');

  expect(getButton('Generate payment QR')).toBeDisabled();
});

it('offers no QR while offline', async () => {
  const { server } = await renderMarking('kept', 'returned');

  await setOnline(server, false);

  expect(getButton('Generate payment QR')).toBeDisabled();
});

it('generates the QR only after the last mark is confirmed', async () => {
  const { server, user } = await renderMarking('kept', 'pending');
  server.setDelay(MARK_ROUTE, RESPONSE_DELAY_MS);
  server.setResponse(QR_ROUTE, buildRiderPaymentRequest());
  await user.press(getMarkOption('skirt', 'Returned'));

  await user.press(getButton('Generate payment QR'));
  expect(server.getRequests(QR_ROUTE)).toHaveLength(0);
  await advanceTime(RESPONSE_DELAY_MS);

  expect(server.getRequests(QR_ROUTE)).toHaveLength(1);
});

it('does not close with nothing kept if the last mark is refused', async () => {
  const { server, user } = await renderMarking('kept', 'returned');
  server.setDelay(MARK_ROUTE, RESPONSE_DELAY_MS);
  server.setError(MARK_ROUTE, 409, 'booking_status_conflict');
  await user.press(getMarkOption('top', 'Returned'));

  await user.press(getButton('Close with nothing kept'));
  await advanceTime(RESPONSE_DELAY_MS);

  expect(server.getRequests(CLOSE_ROUTE)).toEqual([]);
});

it('names a mark that the server refused', async () => {
  const { server, user } = await renderMarking('pending', 'pending');
  server.setError(MARK_ROUTE, 409, 'booking_status_conflict');

  await user.press(getMarkOption('skirt', 'Kept'));

  expect(await screen.findByTestId('rider-refused-marks')).toHaveTextContent(
    /Tulle Skirt, 3-4Y: Kept/,
  );
});

it('reports that a mark is not sent yet after a server error', async () => {
  const { server, user } = await renderMarking('pending', 'pending');
  server.setError(MARK_ROUTE, 500, 'internal_error');

  await user.press(getMarkOption('skirt', 'Kept'));

  expect(await screen.findByText(/saved, but not sent/)).toBeOnTheScreen();
});
