import { useRef } from 'react';

interface AfterClose {
  runAfterClose(action: () => void): void;
  /** Pass it as the `onClosed` of the sheet or dialog. */
  handleClosed(): void;
}

/**
 * Defers an action until a sheet or dialog has left the screen. While its Modal is presented,
 * the presenting screen must stay mounted, and no field behind it can open the keyboard.
 */
export function useAfterClose(): AfterClose {
  const pendingAction = useRef<() => void>(undefined);

  return {
    runAfterClose(action) {
      pendingAction.current = action;
    },
    handleClosed() {
      pendingAction.current?.();
      pendingAction.current = undefined;
    },
  };
}
