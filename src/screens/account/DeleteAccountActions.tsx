import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Dialog } from '../../components/design-system';
import { Banner, ErrorBanner } from '../../components/feedback';
import { ActionBar } from '../../components/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useLiveOpenBooking } from '../../hooks/useOpenBooking';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  type BookingSummaryResponse,
  useDeleteAccountMutation,
} from '../../store/api';
import { formatDate } from '../../utils/dates';

export function DeleteAccountActions() {
  const openBooking = useLiveOpenBooking();
  const isShortWindow = useIsShortWindow();

  return (
    <ActionBar hasDivider={isShortWindow}>
      {openBooking ? (
        <OpenBookingNotice booking={openBooking} />
      ) : (
        <DeletionButtons />
      )}
    </ActionBar>
  );
}

function OpenBookingNotice({ booking }: { booking: BookingSummaryResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Banner
        tone="warning"
        icon={CalendarDays}
        title={t('account.deletion.openBooking.title', {
          date: formatDate(booking.slot.date),
        })}
        message={t('account.deletion.openBooking.message')}
      />
      <ButtonRow>
        <Button
          label={t('account.deletion.openBooking.action')}
          variant="outline"
          onPress={() =>
            navigation.navigate('BookingDetail', { bookingId: booking.id })
          }
          testID="delete-account-view-trial"
        />
        <Button
          label={t('account.deletion.action')}
          isDisabled
          onPress={() => {}}
          testID="delete-account-submit"
        />
      </ButtonRow>
    </>
  );
}

function DeletionButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();
  const [dialogState, setDialogState] = useState<
    'hidden' | 'visible' | 'confirmed'
  >('hidden');

  // A deletion removes the screen that presents the Modal, so the Modal closes first.
  async function handleDialogClosed() {
    if (dialogState !== 'confirmed') {
      return;
    }
    setDialogState('hidden');
    const result = await deleteAccount();
    if (!result.error) {
      showSnackbar({ title: t('account.deletion.done') });
    }
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('account.deletion.action')}
        variant="destructive"
        isLoading={isLoading || dialogState === 'confirmed'}
        onPress={() => setDialogState('visible')}
        testID="delete-account-submit"
      />
      <Button
        label={t('account.deletion.keep')}
        variant="subtle"
        isDisabled={isLoading}
        onPress={navigation.goBack}
        testID="delete-account-keep"
      />
      <Dialog
        isVisible={dialogState === 'visible'}
        title={t('account.deletion.confirmation.title')}
        message={t('account.deletion.confirmation.message')}
        cancelLabel={t('common.cancel')}
        onCancel={() => setDialogState('hidden')}
        confirmLabel={t('common.delete')}
        onConfirm={() => setDialogState('confirmed')}
        isDestructive
        onClosed={handleDialogClosed}
        testID="delete-account-dialog"
      />
    </>
  );
}
