import { screen } from '@testing-library/react-native';

import { buildRiderPaymentRequest } from '../../../../test/builders/rider';
import { setOnline } from '../../../../test/setOnline';
import { advanceTime, SHEET_EXIT_MS } from '../../../../test/timers';
import { POLLING_INTERVAL_MS } from '../../../hooks/useBookingEvents';
import {
  AWAITING_PAYMENT,
  CLOSE_ROUTE,
  getButton,
  getMarkOption,
  MARK_ROUTE,
  PAID,
  QR_ROUTE,
  renderTrialRun,
  TRIAL_ROUTE,
} from './renderTrialRun';

const MS_PER_HOUR = 3_600_000;

function setClockOffset(offsetHours: number) {
  jest.setSystemTime(
    Date.parse(AWAITING_PAYMENT.server_time) + offsetHours * MS_PER_HOUR,
  );
}

describe('expiry', () => {
  it.each([-2, 0, 2])(
    "counts down from 30 minutes when the phone's clock is %i hours off",
    async offsetHours => {
      setClockOffset(offsetHours);

      await renderTrialRun(AWAITING_PAYMENT);

      expect(screen.getByText('Expires in 30:00')).toBeOnTheScreen();
    },
  );

  it('keeps the corrected countdown after an offline restart', async () => {
    setClockOffset(2);
    const { restartApp, server } = await renderTrialRun(AWAITING_PAYMENT);
    await setOnline(server, false);

    await restartApp();

    expect(
      await screen.findByText(/Expires in (30:00|29:5\d)/),
    ).toBeOnTheScreen();
  });

  it('keeps showing a QR that the server last reported as payable', async () => {
    setClockOffset(0);
    await renderTrialRun(AWAITING_PAYMENT);

    setClockOffset(1);

    await screen.findByText('Valid until 5:08 pm');
    expect(screen.getByLabelText('Payment QR')).toBeOnTheScreen();
  });

  it('replaces an expired QR with a new one', async () => {
    const { server, user } = await renderTrialRun({
      ...AWAITING_PAYMENT,
      payment_request: buildRiderPaymentRequest({ is_payable: false }),
    });
    expect(screen.getByText('This QR has expired')).toBeOnTheScreen();
    server.setResponse(QR_ROUTE, AWAITING_PAYMENT.payment_request);
    server.setResponse(TRIAL_ROUTE, AWAITING_PAYMENT);

    await user.press(getButton('Generate payment QR'));

    expect(await screen.findByText('7KQ2 M9XD')).toBeOnTheScreen();
  });
});

describe('changing the kept pieces', () => {
  it('keeps the QR if the rider only repeats a mark', async () => {
    const { server, user } = await renderTrialRun(AWAITING_PAYMENT);
    await user.press(getButton('Change kept pieces'));

    await user.press(getMarkOption('top', 'Kept'));
    await user.press(getButton('Back to the QR'));

    expect(screen.getByText('7KQ2 M9XD')).toBeOnTheScreen();
    expect(server.getRequests(MARK_ROUTE)).toEqual([]);
  });

  it('hides the old QR after a restart with an unsent change', async () => {
    const { restartApp, server, user } = await renderTrialRun(AWAITING_PAYMENT);
    await setOnline(server, false);
    await user.press(getButton('Change kept pieces'));
    await user.press(getMarkOption('skirt', 'Kept'));

    await restartApp();

    await screen.findByText('Reconnect to make the QR');
    expect(screen.queryByLabelText('Payment QR')).not.toBeOnTheScreen();
  });
});

describe('payment', () => {
  it('lists only the returned pieces to take back', async () => {
    await renderTrialRun(PAID);

    expect(screen.getByText('Tulle Skirt')).toBeOnTheScreen();
    expect(screen.queryByText('Pearl Button Top')).not.toBeOnTheScreen();
  });

  it('shows "Paid" when closing unpaid finds a payment', async () => {
    const { server, user } = await renderTrialRun(AWAITING_PAYMENT);
    server.setResponse(CLOSE_ROUTE, PAID);
    await user.press(getButton("Can't finish this trial"));

    await user.press(getButton('Close this trial'));

    expect(await screen.findByText('₹749 at 4:41 pm')).toBeOnTheScreen();
  });

  it('hides the sheet for closing unpaid when the parent pays', async () => {
    const { server, user } = await renderTrialRun(AWAITING_PAYMENT);
    await user.press(getButton("Can't finish this trial"));
    const closeButton = getButton('Close this trial');

    server.setResponse(TRIAL_ROUTE, PAID);
    await advanceTime(POLLING_INTERVAL_MS);
    await screen.findByText('Paid');
    await advanceTime(SHEET_EXIT_MS);

    expect(closeButton).not.toBeOnTheScreen();
  });
});
