import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Button,
  FormTextField,
  IconTile,
  ListRow,
  SectionHeader,
  Stack,
} from '../../components/design-system';
import { DiscardChangesDialog, ErrorBanner } from '../../components/feedback';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import {
  limits,
  useCreateHelpMessageMutation,
  useGetBookingQuery,
} from '../../store/api';
import { formatSlot } from '../../utils/dates';
import { applyFieldErrors } from '../../utils/errors';
import { formatInteger } from '../../utils/money';

const MAX_BODY_LENGTH = limits.HelpMessageRequest.body;

export function MessageForm({ bookingId }: { bookingId: string | undefined }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [createHelpMessage] = useCreateHelpMessageMutation();
  const [sendError, setSendError] = useState<unknown>();
  const form = useForm({ defaultValues: { body: '' } });
  const { isSubmitting } = form.formState;
  const draft = useWatch({ control: form.control, name: 'body' });
  const guard = useUnsavedChangesGuard(draft.trim() !== '');

  const sendMessage = form.handleSubmit(async ({ body }) => {
    Keyboard.dismiss();
    setSendError(undefined);
    const { error } = await createHelpMessage({
      helpMessageRequest: { body, booking_id: bookingId },
    });
    if (!error) {
      form.reset();
      showSnackbar(t('help.form.sent', { returnObjects: true }));
    } else if (!applyFieldErrors(error, form)) {
      setSendError(error);
    }
  });

  return (
    <Stack gap="sm" paddingBottom="sm">
      <SectionHeader title={t('help.form.title')} />
      {bookingId && <BookingReference bookingId={bookingId} />}
      <FormTextField
        control={form.control}
        name="body"
        rules={{
          validate: body => body.trim() !== '' || t('help.form.required'),
          // A rule instead of the input's `maxLength`, which would truncate pasted text.
          maxLength: {
            value: MAX_BODY_LENGTH,
            message: t('help.form.tooLong', {
              maxLength: formatInteger(MAX_BODY_LENGTH),
            }),
          },
        }}
        label={t('help.form.label')}
        isLabelHidden
        placeholder={t('help.form.placeholder')}
        multiline
        readOnly={isSubmitting}
        testID="help-message-input"
      />
      <ErrorBanner error={sendError} />
      <Button
        label={t('help.form.send')}
        isCompact
        isLoading={isSubmitting}
        onPress={sendMessage}
        testID="help-send"
      />
      <DiscardChangesDialog guard={guard} />
    </Stack>
  );
}

function BookingReference({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation();
  const { currentData: booking } = useGetBookingQuery({ bookingId });

  return (
    <Stack paddingVertical="xs">
      <ListRow
        leading={<IconTile icon={Package} />}
        title={
          booking
            ? t('help.form.booking', { bookingNumber: booking.booking_number })
            : t('help.form.bookingWithoutNumber')
        }
        subtitle={booking && formatSlot(booking.slot)}
        isCompact
      />
    </Stack>
  );
}
