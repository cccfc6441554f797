import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import { buildBooking } from '../../../../test/builders/bookings';
import {
  buildAttempt,
  buildVerifiedAttempt,
} from '../../../../test/builders/payments';
import {
  ATTEMPTS_ROUTE,
  createPaymentServer,
  IN_PROGRESS_ATTEMPT,
  VERIFY_ROUTE,
} from '../../../../test/createPaymentServer';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime } from '../../../../test/timers';

const PENDING_TITLE = 'Confirming your payment of ₹899';

function renderBookingWithAttempt(attempt = buildAttempt()) {
  const server = createPaymentServer();
  server.setResponse(ATTEMPTS_ROUTE, { items: [attempt] });
  renderApp({
    server,
    initialRoute: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
  return server;
}

it('reports a payment in progress', async () => {
  renderBookingWithAttempt().setResponse(VERIFY_ROUTE, IN_PROGRESS_ATTEMPT);

  expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
});

it('does not ask for a scan while a payment is in progress', async () => {
  renderBookingWithAttempt().setResponse(VERIFY_ROUTE, IN_PROGRESS_ATTEMPT);

  await screen.findByText('Payment started');

  expect(screen.queryByText(/scan/i)).not.toBeOnTheScreen();
});

it('opens a payment in progress without a scan', async () => {
  renderBookingWithAttempt().setResponse(VERIFY_ROUTE, IN_PROGRESS_ATTEMPT);

  await userEvent.press(await screen.findByText('View payment'));

  expect(await screen.findByText('Waiting for your bank')).toBeOnTheScreen();
});

it('reports a payment that cannot be verified as pending', async () => {
  renderBookingWithAttempt().setError(VERIFY_ROUTE, 503, 'gateway_unavailable');

  expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
});

it('reports a failed payment', async () => {
  renderBookingWithAttempt().setResponse(
    VERIFY_ROUTE,
    buildVerifiedAttempt({ status: 'failed' }),
  );

  expect(
    await screen.findByText("The payment didn't go through"),
  ).toBeOnTheScreen();
});

it('does not report a checkout that the parent closed without paying', async () => {
  const server = renderBookingWithAttempt();
  server.setResponse(VERIFY_ROUTE, buildVerifiedAttempt({ status: 'pending' }));

  await waitFor(() => expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(1));
  await advanceTime(100);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('settles the booking when the app returns to the foreground', async () => {
  const server = renderBookingWithAttempt();
  server.setResponse(VERIFY_ROUTE, IN_PROGRESS_ATTEMPT);
  await screen.findByText(PENDING_TITLE);
  await setAppState('background');
  server.setHandler(VERIFY_ROUTE, () => {
    server.setResponse(
      'GET /bookings/:id',
      buildBooking({ status: 'paid', paid_amount_paise: 89_900 }),
    );
    return { data: buildVerifiedAttempt() };
  });

  await setAppState('active');

  expect(
    await screen.findByRole('button', { name: 'View receipt' }),
  ).toBeOnTheScreen();
});

it.each([
  ['refund_due', 'Your refund of ₹500 is on its way'],
  ['refund_failed', 'Your refund of ₹500 is delayed'],
  ['refunded', "We've refunded ₹500"],
] as const)(
  'reports the captured amount of a %s attempt',
  async (status, expectedTitle) => {
    renderBookingWithAttempt(buildAttempt({ status, captured_paise: 50_000 }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

it("updates a refund's status on a pull to refresh", async () => {
  const server = renderBookingWithAttempt(
    buildAttempt({ status: 'refund_due' }),
  );
  await screen.findByText('Your refund of ₹899 is on its way');
  server.setResponse(ATTEMPTS_ROUTE, {
    items: [buildAttempt({ status: 'refunded' })],
  });
  const { refreshControl } = screen.getByTestId('booking-content').props;

  await act(() => refreshControl.props.onRefresh());

  expect(await screen.findByText("We've refunded ₹899")).toBeOnTheScreen();
});
