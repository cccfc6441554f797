import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getErrorCode } from '../utils/errors';
import { useAfterClose } from './useAfterClose';
import { useSnackbar } from './useSnackbar';

interface DeleteDialogOptions {
  sendRequest: () => Promise<{ error?: unknown }>;
  /** The state of the mutation that `sendRequest` triggers. */
  mutation: { isLoading: boolean; reset(): void };
  successTitle: string;
  /** Called once the dialog has closed. */
  onDeleted: () => void;
}

/** The state of a dialog that confirms a deletion. It stays open after a failed request. */
export function useDeleteDialog({
  sendRequest,
  mutation,
  successTitle,
  onDeleted,
}: DeleteDialogOptions) {
  const showSnackbar = useSnackbar();
  const [isVisible, setIsVisible] = useState(false);
  const { runAfterClose, handleClosed } = useAfterClose();

  function openDialog() {
    Keyboard.dismiss();
    mutation.reset();
    setIsVisible(true);
  }

  function closeDialog(onClosed: () => void) {
    runAfterClose(onClosed);
    setIsVisible(false);
  }

  async function confirmDeletion() {
    const { error } = await sendRequest();
    // `not_found` means that another phone or a timed-out request has already deleted it.
    if (!error || getErrorCode(error) === 'not_found') {
      showSnackbar({ title: successTitle });
      closeDialog(onDeleted);
    }
  }

  return {
    openDialog,
    closeDialog,
    dialogProps: {
      isVisible,
      isLoading: mutation.isLoading,
      onCancel: () => setIsVisible(false),
      onConfirm: confirmDeletion,
      onClosed: handleClosed,
    },
  };
}
