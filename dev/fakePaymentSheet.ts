import axios from 'axios';

import type { PaymentSheet } from '../src/types/dependencies';
import { API_URL } from './constants';
import { getElement } from './getElement';

/** Resolves with the gateway status that the user chose, or '' if the dialog was closed. */
function promptForStatus(): Promise<string> {
  const dialog = getElement<HTMLDialogElement>('payment-sheet');
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => resolve(dialog.returnValue);
  });
}

export const fakePaymentSheet: PaymentSheet = {
  async openCheckout(checkoutUrl) {
    const gatewayOrderId = checkoutUrl.split('/').pop();
    const status = await promptForStatus();
    if (status) {
      await axios.post(`${API_URL}/dev/gateway/orders/${gatewayOrderId}`, {
        status,
      });
    }
  },
};
