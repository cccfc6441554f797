import { useContext } from 'react';

import {
  SnackbarContext,
  type SnackbarMessage,
} from '../context/SnackbarContext';

/** Returns `showSnackbar`. Its identity is stable, and a message outlives the calling screen. */
export function useSnackbar(): (message: SnackbarMessage) => void {
  const controls = useContext(SnackbarContext);
  if (!controls) {
    throw new Error('useSnackbar requires a SnackbarHost ancestor.');
  }
  return controls.showSnackbar;
}
