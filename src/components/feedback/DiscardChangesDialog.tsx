import { useTranslation } from 'react-i18next';

import { useAfterClose } from '../../hooks/useAfterClose';
import type { UnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { Dialog } from '../design-system';

export function DiscardChangesDialog({
  guard,
}: {
  guard: UnsavedChangesGuard;
}) {
  const { t } = useTranslation();
  const { runAfterClose, handleClosed } = useAfterClose();

  function handleConfirm() {
    runAfterClose(guard.discardChanges);
    guard.closeDialog();
  }

  return (
    <Dialog
      isVisible={guard.isConfirming}
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      cancelLabel={t('common.discardChanges.keep')}
      onCancel={guard.closeDialog}
      confirmLabel={t('common.discardChanges.discard')}
      onConfirm={handleConfirm}
      onClosed={handleClosed}
      isDestructive
      testID="discard-changes-dialog"
    />
  );
}
