import { screen } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import {
  buildAttempt,
  buildCheckout,
  buildVerifiedAttempt,
} from '../../../../test/builders/payments';
import {
  ATTEMPTS_ROUTE,
  createPaymentServer,
  IN_PROGRESS_ATTEMPT,
  PAY_ROUTE,
  REQUEST_ROUTE,
  VERIFY_ROUTE,
} from '../../../../test/createPaymentServer';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime, waitForPersistence } from '../../../../test/timers';
import { POLLING_INTERVAL_MS } from '../../../hooks/useBookingEvents';
import { VERIFY_INTERVAL_MS } from '../../../hooks/usePendingPayment';
import type { VerifiedAttemptResponse } from '../../../store/api';
import { renderPay } from './renderPay';

const FAILED_ATTEMPT = buildVerifiedAttempt({ status: 'failed' });
const NOT_STARTED_ATTEMPT = buildVerifiedAttempt({ status: 'pending' });

async function payWithResult(verifiedAttempt: VerifiedAttemptResponse) {
  const app = renderPay();
  app.server.setResponse(VERIFY_ROUTE, verifiedAttempt);
  await app.pressPay();
  await advanceTime(100);
  return app;
}

describe('after the payment sheet closes', () => {
  it('opens the receipt when the server confirms the payment', async () => {
    await payWithResult(buildVerifiedAttempt());

    expect(await screen.findByText('₹899 paid')).toBeOnTheScreen();
  });

  it('does not return to the bill from the receipt', async () => {
    const { user } = await payWithResult(buildVerifiedAttempt());

    await user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
  });

  it('reports a failure that the server confirms', async () => {
    await payWithResult(FAILED_ATTEMPT);

    expect(screen.getByText("The payment didn't go through")).toBeOnTheScreen();
  });

  it('allows a retry after a failure', async () => {
    const { pressPay, server } = await payWithResult(FAILED_ATTEMPT);
    server.setResponse(PAY_ROUTE, buildCheckout({ id: 'attempt-2' }));
    server.setResponse(
      'POST /payment-attempts/attempt-2/verify',
      buildVerifiedAttempt({ id: 'attempt-2' }),
    );

    await pressPay();

    expect(await screen.findByText('₹899 paid')).toBeOnTheScreen();
  });

  it('reports that the parent did not pay', async () => {
    await payWithResult(NOT_STARTED_ATTEMPT);

    expect(screen.getByText("You haven't paid yet")).toBeOnTheScreen();
  });

  it('does not reuse the result of an earlier visit to the same checkout', async () => {
    const { pressPay, server } = await payWithResult(NOT_STARTED_ATTEMPT);
    server.setDelay(PAY_ROUTE, 500);
    server.setDelay(VERIFY_ROUTE, 5_000);

    await pressPay();
    await advanceTime(500);

    expect(screen.getByText('Checking your payment')).toBeOnTheScreen();
  });

  it('announces the refund of a payment that no longer matches the trial', async () => {
    const { server } = await payWithResult(IN_PROGRESS_ATTEMPT);
    const attempt = buildVerifiedAttempt({ status: 'refund_due' });
    server.setResponse(VERIFY_ROUTE, attempt);
    server.setResponse(ATTEMPTS_ROUTE, { items: [attempt] });
    server.setError(REQUEST_ROUTE, 410, 'payment_request_expired');

    await advanceTime(VERIFY_INTERVAL_MS);

    expect(
      await screen.findByText('Your refund of ₹899 is on its way'),
    ).toBeOnTheScreen();
  });
});

describe('when the verify request fails', () => {
  async function payWithFailingVerify() {
    const app = renderPay();
    app.server.setError(VERIFY_ROUTE, 503, 'gateway_unavailable');
    await app.pressPay();
    await advanceTime(100);
    return app;
  }

  it('shows that it is checking, and no Pay button', async () => {
    await payWithFailingVerify();

    expect(screen.getByText('Checking your payment')).toBeOnTheScreen();
    expect(screen.queryByTestId('pay-submit')).not.toBeOnTheScreen();
  });

  it('retries until the server has a result', async () => {
    const { server } = await payWithFailingVerify();
    await advanceTime(3 * VERIFY_INTERVAL_MS);
    server.setResponse(VERIFY_ROUTE, buildVerifiedAttempt());

    await advanceTime(VERIFY_INTERVAL_MS);

    expect(await screen.findByText('₹899 paid')).toBeOnTheScreen();
  });
});

describe('while a payment is in progress', () => {
  it.each(['pending', 'failed'] as const)(
    'offers no Pay button when the QR of a %s attempt is scanned again',
    async status => {
      const server = createPaymentServer();
      server.setResponse(ATTEMPTS_ROUTE, { items: [buildAttempt({ status })] });
      server.setResponse(VERIFY_ROUTE, { ...IN_PROGRESS_ATTEMPT, status });

      renderPay(server);

      await screen.findByText('Waiting for your bank');
      expect(screen.queryByTestId('pay-submit')).not.toBeOnTheScreen();
    },
  );

  it('polls until it succeeds', async () => {
    const { server } = await payWithResult(IN_PROGRESS_ATTEMPT);
    server.setResponse(VERIFY_ROUTE, buildVerifiedAttempt());

    await advanceTime(VERIFY_INTERVAL_MS);

    expect(await screen.findByText('₹899 paid')).toBeOnTheScreen();
  });

  it('keeps waiting after the request expires', async () => {
    const { server } = await payWithResult(IN_PROGRESS_ATTEMPT);
    server.setError(REQUEST_ROUTE, 410, 'payment_request_expired');

    await advanceTime(POLLING_INTERVAL_MS);
    await advanceTime(100);

    expect(screen.getByText('Waiting for your bank')).toBeOnTheScreen();
    expect(screen.queryByTestId('pay-resume')).not.toBeOnTheScreen();
  });

  it('stops polling in the background', async () => {
    const { server } = await payWithResult(IN_PROGRESS_ATTEMPT);

    await setAppState('background');
    await advanceTime(3 * VERIFY_INTERVAL_MS);

    expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(1);
  });

  it('lets the parent return to the same checkout', async () => {
    const { openCheckout, user } = await payWithResult(IN_PROGRESS_ATTEMPT);

    await user.press(
      screen.getByRole('button', { name: 'Back to the payment page' }),
    );

    expect(openCheckout).toHaveBeenNthCalledWith(
      2,
      buildCheckout().checkout_url,
    );
  });
});

describe('after a restart', () => {
  async function restartAtHome({
    dependencies,
    server,
  }: ReturnType<typeof renderPay>) {
    await waitForPersistence();
    screen.unmount();
    renderApp({ dependencies, server });
  }

  it('shows the result of a payment whose sheet was open', async () => {
    const app = renderPay();
    app.openCheckout.mockReturnValue(new Promise(() => {}));
    await app.pressPay();
    app.server.setResponse(ATTEMPTS_ROUTE, { items: [buildAttempt()] });

    await restartAtHome(app);

    expect(await screen.findByText('₹899 paid')).toBeOnTheScreen();
  });

  it('stays on Home once the parent has seen the receipt', async () => {
    const app = await payWithResult(buildVerifiedAttempt());
    await screen.findByText('₹899 paid');

    await restartAtHome(app);
    await screen.findByTestId('home-screen');
    await advanceTime(100);

    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
  });
});
