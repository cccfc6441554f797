import { useState } from 'react';

import { ShoeSizeSheet } from '../../components/features/ShoeSizeSheet';
import { useUpdateChildMutation, type ChildResponse } from '../../store/api';
import { buildChildRequest } from '../../utils/children';

interface MissingShoeSizeSheetProps {
  child: ChildResponse;
  isVisible: boolean;
  onClose: () => void;
}

/** Asks for a shoe size and saves it, without leaving the screen. */
export function MissingShoeSizeSheet({
  child,
  isVisible,
  onClose,
}: MissingShoeSizeSheetProps) {
  const [updateChild, { error, isLoading, reset }] = useUpdateChildMutation();
  // Mounting the sheet fetches the sizes. It stays mounted after a save, to animate its exit.
  const [isMounted, setIsMounted] = useState(false);
  if (!isMounted && (isVisible || child.shoe_size === null)) {
    setIsMounted(true);
  }

  async function saveShoeSize(shoeSize: string | null) {
    if (shoeSize === null) {
      onClose();
      return;
    }
    const { data } = await updateChild({
      childId: child.id,
      childRequest: buildChildRequest(child, { shoe_size: shoeSize }),
    });
    if (data) {
      onClose();
    }
  }

  if (!isMounted) {
    return null;
  }
  return (
    <ShoeSizeSheet
      isVisible={isVisible}
      isSaving={isLoading}
      error={error}
      onConfirm={saveShoeSize}
      onClose={onClose}
      onClosed={reset}
    />
  );
}
