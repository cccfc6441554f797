import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Checkout {
  bookingId: string;
  paymentRequestId: string;
}

interface CheckoutState {
  /** Set from the press on "Pay" until the parent leaves the Pay screen. */
  activeCheckout: Checkout | null;
}

const initialState: CheckoutState = { activeCheckout: null };

/** Persisted, because the system can kill the app while the parent is in their payment app. */
export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    checkoutStarted(state, { payload }: PayloadAction<Checkout>) {
      state.activeCheckout = payload;
    },
    checkoutEnded: () => initialState,
  },
  selectors: {
    selectActiveCheckout: state => state.activeCheckout,
  },
});

export const { checkoutEnded, checkoutStarted } = checkoutSlice.actions;
export const { selectActiveCheckout } = checkoutSlice.selectors;
