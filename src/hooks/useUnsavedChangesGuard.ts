import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface UnsavedChangesGuard {
  /** True while the user is asked whether to discard the changes. */
  isConfirming: boolean;
  discardChanges(): void;
  closeDialog(): void;
  /** Goes back without a confirmation. Call it after a successful save or deletion. */
  closeForm(): void;
}

/** Blocks any navigation that removes the screen while `isDirty`. Pass the result to DiscardChangesDialog. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  // A ref, because a screen navigates after a save before it renders with `isDirty` false.
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    discardChanges() {
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    closeDialog() {
      setBlockedAction(null);
    },
    closeForm() {
      isLeavingAllowed.current = true;
      // The user may have left the screen during the request.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}
