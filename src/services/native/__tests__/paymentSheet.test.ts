import { AppState, Linking } from 'react-native';

import { paymentSheet } from '../paymentSheet';
import { emitAppState } from './emitAppState';

const CHECKOUT_URL = 'https://gateway.example/checkout/1';
const removeListener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  jest
    .mocked(AppState.addEventListener)
    .mockReturnValue({ remove: removeListener });
});

it('opens the checkout URL', () => {
  paymentSheet.openCheckout(CHECKOUT_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(CHECKOUT_URL);
});

it('stays pending while the app is in the background', async () => {
  const onResolved = jest.fn();
  paymentSheet.openCheckout(CHECKOUT_URL).then(onResolved);

  emitAppState('inactive');
  emitAppState('background');
  await jest.runAllTimersAsync();

  expect(onResolved).not.toHaveBeenCalled();
});

it('resolves when the app returns to the foreground', async () => {
  const checkout = paymentSheet.openCheckout(CHECKOUT_URL);

  emitAppState('background');
  emitAppState('active');

  await expect(checkout).resolves.toBeUndefined();
});

it('unsubscribes when the app returns to the foreground', async () => {
  const checkout = paymentSheet.openCheckout(CHECKOUT_URL);

  emitAppState('background');
  emitAppState('active');

  await checkout;
  expect(removeListener).toHaveBeenCalled();
});

it('rejects when no app can open the URL', async () => {
  const error = new Error('No Activity found to handle Intent');
  jest.mocked(Linking.openURL).mockRejectedValue(error);

  await expect(paymentSheet.openCheckout(CHECKOUT_URL)).rejects.toBe(error);
});

it('unsubscribes when no app can open the URL', async () => {
  const error = new Error('No Activity found to handle Intent');
  jest.mocked(Linking.openURL).mockRejectedValue(error);

  await paymentSheet.openCheckout(CHECKOUT_URL).catch(() => {});

  expect(removeListener).toHaveBeenCalled();
});
