import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { buildSlot } from '../../../../test/builders/bookings';
import { buildRiderBooking } from '../../../../test/builders/rider';
import { advanceTime } from '../../../../test/timers';
import { POLLING_INTERVAL_MS } from '../../../hooks/useBookingEvents';
import { getButton, renderTrialRun, TRIAL_ROUTE } from './renderTrialRun';

const ENCODED_ADDRESS = '204%2C%20Palm%20Court%2C%20Indiranagar%2C%20560038';

it("asks before starting a trip that is not today's", async () => {
  const { server, user } = await renderTrialRun({
    slot: buildSlot({ date: '2027-01-13' }),
  });

  await user.press(getButton('Start trip'));

  expect(screen.getByText("This trial isn't for today")).toBeOnTheScreen();
  expect(server.getRequests('POST /bookings/:id/dispatch')).toEqual([]);
});

it("opens the dialler with the parent's number", async () => {
  const { user } = await renderTrialRun({ status: 'dispatched' });
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

  await user.press(getButton('Call'));

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+919876543210');
});

it('shows the number if the phone has no dialler', async () => {
  const { user } = await renderTrialRun({ status: 'dispatched' });
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler.'));

  await user.press(getButton('Call'));

  expect(await screen.findByText('+91 98765 43210')).toBeOnTheScreen();
});

it.each([
  ['ios', `https://maps.apple.com/?daddr=${ENCODED_ADDRESS}`],
  ['android', `geo:0,0?q=${ENCODED_ADDRESS}`],
] as const)('opens the maps app on %s', async (platform, expectedUrl) => {
  const { user } = await renderTrialRun({ status: 'dispatched' });
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

  await user.press(getButton('Directions'));
  replacedPlatform.restore();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('tells the rider when the parent cancels', async () => {
  const { server } = await renderTrialRun({ status: 'booked' });

  server.setResponse(
    TRIAL_ROUTE,
    buildRiderBooking({ status: 'cancelled', contact: null }),
  );
  await advanceTime(POLLING_INTERVAL_MS);

  expect(await screen.findByText('This trial was cancelled')).toBeOnTheScreen();
});

it("hides the parent's details when the trial is reassigned", async () => {
  const { server } = await renderTrialRun({ status: 'dispatched' });

  server.setError(TRIAL_ROUTE, 404, 'not_found');
  await advanceTime(POLLING_INTERVAL_MS);

  await screen.findByText('This trial is no longer yours');
  expect(screen.queryByText(/Priya|Palm Court/)).not.toBeOnTheScreen();
});
