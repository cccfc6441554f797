import { screen } from '@testing-library/react-native';

import {
  buildBooking,
  buildBookingItem,
} from '../../../../test/builders/bookings';
import {
  buildAttempt,
  buildCheckout,
  buildPaymentRequest,
  buildVerifiedAttempt,
} from '../../../../test/builders/payments';
import {
  ATTEMPTS_ROUTE,
  createPaymentServer,
  PAY_ROUTE,
  REQUEST_ROUTE,
  VERIFY_ROUTE,
} from '../../../../test/createPaymentServer';
import { setOnline } from '../../../../test/setOnline';
import { advanceTime } from '../../../../test/timers';
import { POLLING_INTERVAL_MS } from '../../../hooks/useBookingEvents';
import { renderPay } from './renderPay';

async function renderPayWithCoinsOn() {
  const server = createPaymentServer();
  server.setResponse(
    REQUEST_ROUTE,
    buildPaymentRequest({ usable_coins: 150, amount_with_coins_paise: 74_900 }),
  );
  const app = renderPay(server);
  await app.user.press(
    await screen.findByRole('switch', {
      name: 'Use 150 coins',
      checked: false,
    }),
  );
  return app;
}

describe('coins', () => {
  it('are not offered without a balance', async () => {
    renderPay();

    await screen.findByText('Pay ₹899');

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('reduce the amount on the button', async () => {
    await renderPayWithCoinsOn();

    expect(screen.getByRole('button', { name: 'Pay ₹749' })).toBeOnTheScreen();
  });

  it('are the only term that the app sends', async () => {
    const { pressPay, server } = await renderPayWithCoinsOn();

    await pressPay();

    expect(server.getRequests(PAY_ROUTE)[0]?.body).toEqual({ use_coins: true });
  });
});

describe("when the server's amount differs from the button's", () => {
  async function payWithChangedBalance() {
    const app = await renderPayWithCoinsOn();
    app.server.setResponse(
      PAY_ROUTE,
      buildCheckout({ use_coins: true, coins_used: 50, amount_paise: 84_900 }),
    );
    app.server.setResponse(
      VERIFY_ROUTE,
      buildVerifiedAttempt({ status: 'pending' }),
    );
    await app.pressPay();
    await screen.findByText('Your coin balance has changed');
    return app;
  }

  it('does not open the payment sheet', async () => {
    const { openCheckout } = await payWithChangedBalance();

    expect(openCheckout).not.toHaveBeenCalled();
  });

  it('opens it once the parent accepts the new amount', async () => {
    const { openCheckout, user } = await payWithChangedBalance();

    await user.press(screen.getByRole('button', { name: 'Pay ₹849' }));

    expect(openCheckout).toHaveBeenCalledWith(buildCheckout().checkout_url);
  });
});

describe('while the bill is open', () => {
  const keptItem = buildBookingItem({ outcome: 'kept' });

  it.each([
    {
      change: 'an expiry',
      booking: buildBooking({ status: 'awaiting_payment', items: [keptItem] }),
      expectedTitle: 'This QR has expired',
    },
    {
      change: 'a changed mark',
      booking: buildBooking({ status: 'arrived' }),
      expectedTitle: 'Your list has changed',
    },
    {
      change: 'a new QR for other pieces',
      booking: buildBooking({
        status: 'awaiting_payment',
        items: [keptItem, { ...keptItem, id: 'item-2' }],
      }),
      expectedTitle: 'Your list has changed',
    },
    {
      change: 'a closed trial',
      booking: buildBooking({ status: 'closed', close_reason: 'unpaid' }),
      expectedTitle: 'This trial is closed',
    },
  ])('reports $change', async ({ booking, expectedTitle }) => {
    const { server } = renderPay();
    await screen.findByText('Pay ₹899');
    server.setResponse('GET /bookings/:id', booking);
    server.setError(REQUEST_ROUTE, 410, 'payment_request_expired');

    await advanceTime(POLLING_INTERVAL_MS);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens the receipt when another phone pays', async () => {
    const { server } = renderPay();
    await screen.findByText('Pay ₹899');
    server.setResponse(
      'GET /bookings/:id',
      buildBooking({ status: 'paid', paid_amount_paise: 89_900 }),
    );

    await advanceTime(POLLING_INTERVAL_MS);

    expect(await screen.findByText('₹899 paid')).toBeOnTheScreen();
  });

  it('replaces it with the offline state when the network is lost', async () => {
    const { server } = renderPay();
    await screen.findByText('Pay ₹899');

    await setOnline(server, false);

    expect(screen.getByTestId('offline-state')).toBeOnTheScreen();
  });
});

describe('pressing Pay', () => {
  it('starts one payment for a double tap', async () => {
    const { pressPay, server } = renderPay();
    server.setDelay(PAY_ROUTE, 2_000);

    await pressPay();
    await pressPay();

    expect(server.getRequests(PAY_ROUTE)).toHaveLength(1);
  });

  it('opens no payment sheet after the parent has gone back', async () => {
    const { openCheckout, pressPay, server, user } = renderPay();
    server.setDelay(PAY_ROUTE, 2_000);
    await pressPay();

    await user.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime(2_000);

    expect(openCheckout).not.toHaveBeenCalled();
  });

  it('navigates to a new scan when the request has just expired', async () => {
    const { pressPay, server, user } = renderPay();
    await screen.findByText('Pay ₹899');
    server.setError(PAY_ROUTE, 410, 'payment_request_expired');
    server.setError(REQUEST_ROUTE, 410, 'payment_request_expired');

    await pressPay();
    await user.press(
      await screen.findByRole('button', { name: 'Scan new QR' }),
    );

    expect(screen.getByTestId('scan-screen')).toBeOnTheScreen();
  });

  it('reports an unreachable gateway instead of checking an attempt that never opened', async () => {
    const { pressPay, server } = renderPay();
    await screen.findByText('Pay ₹899');
    server.setError(PAY_ROUTE, 503, 'gateway_unavailable');
    server.setError(VERIFY_ROUTE, 503, 'gateway_unavailable');
    server.setResponse(ATTEMPTS_ROUTE, { items: [buildAttempt()] });

    await pressPay();
    await advanceTime(1_000);

    expect(
      screen.getByText("Payments aren't available right now"),
    ).toBeOnTheScreen();
  });
});
