import { createContext } from 'react';

export interface SnackbarMessage {
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void };
}

export interface SnackbarControls {
  /** Replaces the visible message, if any. */
  showSnackbar(message: SnackbarMessage): void;
  /** Raises the snackbar by `height` until the returned function is called. */
  addBottomOffset(height: number): () => void;
}

export const SnackbarContext = createContext<SnackbarControls | null>(null);
