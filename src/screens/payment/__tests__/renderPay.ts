import { screen } from '@testing-library/react-native';

import { buildPaymentRequest } from '../../../../test/builders/payments';
import { createPaymentServer } from '../../../../test/createPaymentServer';
import { renderApp } from '../../../../test/renderApp';

export function renderPay(server = createPaymentServer()) {
  const app = renderApp({
    server,
    initialRoute: 'Pay',
    params: {
      bookingId: 'booking-1',
      paymentRequestId: buildPaymentRequest().id,
    },
  });
  return {
    ...app,
    openCheckout: jest.mocked(app.dependencies.paymentSheet.openCheckout),
    pressPay: async () =>
      app.user.press(await screen.findByTestId('pay-submit')),
  };
}
