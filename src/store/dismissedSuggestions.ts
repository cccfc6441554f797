import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Dismissal {
  childId: string;
  suggestedSize: string;
}

interface DismissedSuggestionsState {
  dismissals: Dismissal[];
}

const initialState: DismissedSuggestionsState = { dismissals: [] };

export const dismissedSuggestionsSlice = createSlice({
  name: 'dismissedSuggestions',
  initialState,
  reducers: {
    suggestionDismissed(state, { payload }: PayloadAction<Dismissal>) {
      state.dismissals.push(payload);
    },
  },
  selectors: {
    selectIsSuggestionDismissed: (
      state,
      childId: string,
      suggestedSize: string,
    ) =>
      state.dismissals.some(
        dismissal =>
          dismissal.childId === childId &&
          dismissal.suggestedSize === suggestedSize,
      ),
  },
});

export const { suggestionDismissed } = dismissedSuggestionsSlice.actions;
export const { selectIsSuggestionDismissed } =
  dismissedSuggestionsSlice.selectors;
