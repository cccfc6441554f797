import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionEffects';
import { Dialog } from '../design-system';

interface SignOutDialogProps {
  isVisible: boolean;
  message: string;
  /** Signing out would discard edits that the server has not received. */
  hasUnsentEdits?: boolean;
  onCancel: () => void;
}

export function SignOutDialog({
  isVisible,
  message,
  hasUnsentEdits,
  onCancel,
}: SignOutDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmed, setIsConfirmed] = useState(false);

  // Signing out removes the screen that presents the Modal, so the Modal closes first.
  function handleClosed() {
    if (isConfirmed) {
      dispatch(signOut());
    }
  }

  return (
    <Dialog
      isVisible={isVisible && !isConfirmed}
      title={t('account.signOut.title')}
      message={message}
      cancelLabel={t('common.cancel')}
      onCancel={onCancel}
      confirmLabel={t('account.signOut.action')}
      onConfirm={() => setIsConfirmed(true)}
      isDestructive={hasUnsentEdits}
      onClosed={handleClosed}
      testID="sign-out-dialog"
    />
  );
}
