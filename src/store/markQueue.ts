import { createSlice } from '@reduxjs/toolkit';

import type { OutcomeRequest } from './api';

export interface Mark {
  bookingId: string;
  itemId: string;
  outcome: OutcomeRequest['outcome'];
}

interface MarkQueueState {
  /** The rider's marks that the server has not confirmed, oldest first. */
  marks: Mark[];
}

const initialState: MarkQueueState = { marks: [] };

export const markQueueSlice = createSlice({
  name: 'markQueue',
  initialState,
  reducers: {},
});
