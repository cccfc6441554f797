import { screen } from '@testing-library/react-native';

import { buildReceipt } from '../../../../test/builders/payments';
import {
  createPaymentServer,
  RECEIPT_ROUTE,
} from '../../../../test/createPaymentServer';
import {
  TEST_API_URL,
  TEST_TOKEN,
} from '../../../../test/createTestDependencies';
import { renderApp } from '../../../../test/renderApp';

function renderReceipt(server = createPaymentServer()) {
  return renderApp({
    server,
    initialRoute: 'Receipt',
    params: { bookingId: 'booking-1' },
  });
}

it('lists the offer discount and the coins separately', async () => {
  const server = createPaymentServer();
  server.setResponse(
    RECEIPT_ROUTE,
    buildReceipt({
      discount_paise: 13_485,
      coins_used: 150,
      amount_paise: 61_415,
    }),
  );

  renderReceipt(server);

  expect(await screen.findByTestId('payment-discount')).toHaveTextContent(
    /−₹134\.85$/,
  );
  expect(screen.getByTestId('payment-coins')).toHaveTextContent(/−₹150$/);
});

it("shares the invoice, downloaded with the session's token", async () => {
  const { dependencies, user } = renderReceipt();

  await user.press(
    await screen.findByRole('button', { name: 'Download invoice' }),
  );

  expect(dependencies.sharing.sharePdf).toHaveBeenCalledWith({
    url: `${TEST_API_URL}/invoices/invoice-1/pdf`,
    headers: { Authorization: `Bearer ${TEST_TOKEN}` },
    fileName: 'INV/26-27/000001.pdf',
  });
});

it('reports a failed download', async () => {
  const { dependencies, user } = renderReceipt();
  jest
    .mocked(dependencies.sharing.sharePdf)
    .mockRejectedValue(new Error('GET returned status 500.'));

  await user.press(
    await screen.findByRole('button', { name: 'Download invoice' }),
  );

  expect(
    await screen.findByText("We couldn't download your invoice"),
  ).toBeOnTheScreen();
});

it('confirms the payment when the receipt fails to load', async () => {
  const server = createPaymentServer();
  server.setError(RECEIPT_ROUTE, 500, 'internal_error');

  renderReceipt(server);

  expect(
    await screen.findByText(/^Your payment went through/),
  ).toBeOnTheScreen();
});
