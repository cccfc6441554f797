import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useState, type PropsWithChildren } from 'react';

import {
  SnackbarContext,
  type SnackbarContent,
} from '../../context/SnackbarContext';
import { Snackbar } from './Snackbar';

export function SnackbarHost({ children }: PropsWithChildren) {
  const [snackbar, setSnackbar] = useState<SnackbarContent & { id: string }>();
  const showSnackbar = useCallback(
    (content: SnackbarContent) => setSnackbar({ ...content, id: nanoid() }),
    [],
  );

  function hideSnackbar() {
    setSnackbar(undefined);
  }

  function handleActionPress() {
    hideSnackbar();
    snackbar?.action?.onPress();
  }

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          title={snackbar.title}
          message={snackbar.message}
          action={
            snackbar.action && {
              ...snackbar.action,
              onPress: handleActionPress,
            }
          }
          onDismiss={hideSnackbar}
        />
      )}
    </SnackbarContext>
  );
}
