import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Dialog } from '../../components/design-system';
import { ErrorBanner } from '../../components/feedback';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useDeleteAddressMutation } from '../../store/api';
import { getErrorCode } from '../../utils/errors';

interface DeleteAddressButtonProps {
  addressId: string;
  onDeleted: () => void;
}

export function DeleteAddressButton({
  addressId,
  onDeleted,
}: DeleteAddressButtonProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const [deleteAddress, deletion] = useDeleteAddressMutation();

  function openDialog() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  async function confirmDeletion() {
    const { error } = await deleteAddress({ addressId });
    // A retry after a lost response finds the address already deleted.
    if (!error || getErrorCode(error) === 'not_found') {
      setIsConfirming(false);
      showSnackbar({ title: t('addresses.delete.done') });
      setIsDeleted(true);
    }
  }

  return (
    <>
      <Button
        label={t('common.delete')}
        aria-label={t('addresses.delete.action')}
        icon={Trash2}
        variant="subtle"
        onPress={openDialog}
        testID="address-delete"
      />
      <Dialog
        isVisible={isConfirming}
        title={t('addresses.delete.title')}
        message={t('addresses.delete.message')}
        cancelLabel={t('addresses.delete.keep')}
        onCancel={() => setIsConfirming(false)}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onClosed={isDeleted ? onDeleted : deletion.reset}
        isDestructive
        isLoading={deletion.isLoading}
        testID="address-delete-dialog"
      >
        <ErrorBanner error={deletion.error} />
      </Dialog>
    </>
  );
}
