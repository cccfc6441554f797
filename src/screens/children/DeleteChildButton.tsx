import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../../components/design-system';
import { ErrorBanner } from '../../components/feedback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeleteDialog } from '../../hooks/useDeleteDialog';
import { useOpenBooking } from '../../hooks/useOpenBooking';
import { useDeleteChildMutation, type ChildResponse } from '../../store/api';
import { getErrorCode } from '../../utils/errors';

interface DeleteChildButtonProps {
  child: ChildResponse;
  onDeleted: () => void;
}

export function DeleteChildButton({
  child,
  onDeleted,
}: DeleteChildButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBooking = useOpenBooking();
  const { name, gender } = child;
  const [deleteChild, deletion] = useDeleteChildMutation();
  const { closeDialog, dialogProps, openDialog } = useDeleteDialog({
    sendRequest: () => deleteChild({ childId: child.id }),
    mutation: deletion,
    successTitle: t('children.delete.done', { name }),
    onDeleted,
  });
  const isBlocked = getErrorCode(deletion.error) === 'open_booking_exists';

  function openTrial() {
    if (openBooking) {
      navigation.navigate('BookingDetail', { bookingId: openBooking.id });
    } else {
      navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true });
    }
  }

  const contentProps = isBlocked
    ? {
        title: t('children.delete.blockedTitle', { name }),
        message: t(`children.delete.blockedMessage_${gender}`),
        cancelLabel: t('common.notNow'),
        confirmLabel: t('children.delete.viewTrial'),
        onConfirm: () => closeDialog(openTrial),
      }
    : {
        title: t('children.delete.title', { name }),
        message: t(`children.delete.message_${gender}`),
        cancelLabel: t('children.delete.keep'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
        children: <ErrorBanner error={deletion.error} />,
      };
  useAnnouncement(isBlocked ? contentProps.message : undefined);

  return (
    <>
      <Button
        label={t('common.delete')}
        icon={Trash2}
        variant="subtle"
        onPress={openDialog}
        testID="child-delete"
      />
      <Dialog {...dialogProps} {...contentProps} testID="child-delete-dialog" />
    </>
  );
}
