import { use } from 'react';

import { SnackbarContext, type ShowSnackbar } from '../context/SnackbarContext';

/** The returned function has a stable identity, and its snackbar outlives the calling screen. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires a SnackbarHost ancestor.');
  }
  return showSnackbar;
}
