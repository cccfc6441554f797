import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../../components/design-system';
import { ErrorBanner } from '../../components/feedback';
import { useDeleteDialog } from '../../hooks/useDeleteDialog';
import { useDeleteAddressMutation } from '../../store/api';

interface DeleteAddressButtonProps {
  addressId: string;
  onDeleted: () => void;
}

export function DeleteAddressButton({
  addressId,
  onDeleted,
}: DeleteAddressButtonProps) {
  const { t } = useTranslation();
  const [deleteAddress, deletion] = useDeleteAddressMutation();
  const { dialogProps, openDialog } = useDeleteDialog({
    sendRequest: () => deleteAddress({ addressId }),
    mutation: deletion,
    successTitle: t('addresses.delete.done'),
    onDeleted,
  });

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
        {...dialogProps}
        title={t('addresses.delete.title')}
        message={t('addresses.delete.message')}
        cancelLabel={t('addresses.delete.keep')}
        confirmLabel={t('common.delete')}
        isDestructive
        testID="address-delete-dialog"
      >
        <ErrorBanner error={deletion.error} />
      </Dialog>
    </>
  );
}
