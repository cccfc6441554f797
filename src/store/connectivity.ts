import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  // With a weak signal the phone reports a network although no request gets a response.
  initialState: { hasNetwork: true, isApiReachable: true },
  reducers: {
    networkChanged(state, { payload: hasNetwork }: PayloadAction<boolean>) {
      state.hasNetwork = hasNetwork;
      state.isApiReachable = hasNetwork;
    },
    apiReachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isApiReachable = payload;
    },
  },
  selectors: {
    selectHasNetwork: state => state.hasNetwork,
    selectIsOnline: state => state.hasNetwork && state.isApiReachable,
  },
});

export const { apiReachabilityChanged, networkChanged } =
  connectivitySlice.actions;
export const { selectHasNetwork, selectIsOnline } = connectivitySlice.selectors;
