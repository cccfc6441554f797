import { createSlice } from '@reduxjs/toolkit';

export interface BagOperation {
  type: 'add' | 'remove';
  childId: string;
  pieceId: string;
}

interface BagQueueState {
  /** Bag edits that the server has not confirmed, oldest first. */
  operations: BagOperation[];
}

const initialState: BagQueueState = { operations: [] };

export const bagQueueSlice = createSlice({
  name: 'bagQueue',
  initialState,
  reducers: {},
});
