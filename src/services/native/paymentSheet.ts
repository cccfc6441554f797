import { AppState, Linking } from 'react-native';

import type { PaymentSheet } from '../../types/dependencies';

/** Opens the checkout in the system browser, which can hand over to the user's UPI app. */
export const paymentSheet: PaymentSheet = {
  openCheckout(checkoutUrl) {
    return new Promise((resolve, reject) => {
      // The user can also switch back without following potli://payment-return,
      // so the signal is the app state and not the link.
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          subscription.remove();
          resolve();
        }
      });

      Linking.openURL(checkoutUrl).catch((error: Error) => {
        subscription.remove();
        reject(error);
      });
    });
  },
};
