import { useTranslation } from 'react-i18next';

import type { UnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { Dialog } from '../design-system';

export function DiscardChangesDialog({
  guard,
}: {
  guard: UnsavedChangesGuard;
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={guard.isConfirming}
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      cancelLabel={t('common.discardChanges.keep')}
      onCancel={guard.keepEditing}
      confirmLabel={t('common.discardChanges.discard')}
      onConfirm={guard.discardChanges}
      isDestructive
      testID="discard-changes-dialog"
    />
  );
}
