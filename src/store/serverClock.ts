import { createSlice } from '@reduxjs/toolkit';

import { api } from './api';

/** A smaller change is network latency, and would make a countdown jump. */
const MIN_OFFSET_CHANGE_MS = 2_000;

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState: { offsetMs: 0 },
  reducers: {},
  extraReducers: builder => {
    builder.addMatcher(
      api.endpoints.getRiderBooking.matchFulfilled,
      (state, { meta, payload }) => {
        const offsetMs =
          meta.fulfilledTimeStamp - Date.parse(payload.server_time);
        if (Math.abs(offsetMs - state.offsetMs) >= MIN_OFFSET_CHANGE_MS) {
          state.offsetMs = offsetMs;
        }
      },
    );
  },
  selectors: {
    /** How far the phone's clock is ahead of the server's. */
    selectClockOffsetMs: state => state.offsetMs,
  },
});

export const { selectClockOffsetMs } = serverClockSlice.selectors;
