import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ActiveChildState {
  childId: string | null;
}

const initialState: ActiveChildState = { childId: null };

export const activeChildSlice = createSlice({
  name: 'activeChild',
  initialState,
  reducers: {
    childSelected(state, { payload: childId }: PayloadAction<string>) {
      state.childId = childId;
    },
  },
  selectors: {
    selectActiveChildId: state => state.childId,
  },
});

export const { childSelected } = activeChildSlice.actions;
export const { selectActiveChildId } = activeChildSlice.selectors;
