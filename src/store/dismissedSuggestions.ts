import { createSlice } from '@reduxjs/toolkit';

interface DismissedSuggestionsState {
  /** The suggested size that the parent dismissed for each child. */
  sizeCodeByChildId: Record<string, string>;
}

const initialState: DismissedSuggestionsState = { sizeCodeByChildId: {} };

export const dismissedSuggestionsSlice = createSlice({
  name: 'dismissedSuggestions',
  initialState,
  reducers: {},
});
