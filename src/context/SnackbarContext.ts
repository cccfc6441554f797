import { createContext } from 'react';

export interface SnackbarContent {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces the visible snackbar, if any. */
export type ShowSnackbar = (content: SnackbarContent) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);
