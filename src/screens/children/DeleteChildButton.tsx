import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Dialog } from '../../components/design-system';
import { ErrorBanner } from '../../components/feedback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenBooking } from '../../hooks/useOpenBooking';
import { useSnackbar } from '../../hooks/useSnackbar';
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
  const showSnackbar = useSnackbar();
  const openBooking = useOpenBooking();
  const [deleteChild, { error, isLoading, reset }] = useDeleteChildMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  // Navigation waits until the dialog's Modal has left the screen.
  const afterClose = useRef<() => void>(undefined);
  const { name, gender } = child;
  const isBlocked = getErrorCode(error) === 'open_booking_exists';

  function openDialog() {
    Keyboard.dismiss();
    reset();
    setIsConfirming(true);
  }

  function closeDialog(onClosed?: () => void) {
    afterClose.current = onClosed;
    setIsConfirming(false);
  }

  async function handleDelete() {
    const result = await deleteChild({ childId: child.id });
    // `not_found` means that another phone or a timed-out attempt deleted the child.
    if (!result.error || getErrorCode(result.error) === 'not_found') {
      showSnackbar({ title: t('children.delete.done', { name }) });
      closeDialog(onDeleted);
    }
  }

  function openTrial() {
    if (openBooking) {
      navigation.navigate('BookingDetail', { bookingId: openBooking.id });
    } else {
      navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true });
    }
  }

  const dialogProps = isBlocked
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
        onConfirm: handleDelete,
        isDestructive: true,
        children: <ErrorBanner error={error} />,
      };
  useAnnouncement(isBlocked ? dialogProps.message : undefined);

  return (
    <>
      <Button
        label={t('common.delete')}
        icon={Trash2}
        variant="subtle"
        onPress={openDialog}
        testID="child-delete"
      />
      <Dialog
        {...dialogProps}
        isVisible={isConfirming}
        isLoading={isLoading}
        onCancel={() => closeDialog()}
        onClosed={() => afterClose.current?.()}
        testID="child-delete-dialog"
      />
    </>
  );
}
