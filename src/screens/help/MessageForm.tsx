import Package from 'lucide-react-native/icons/package';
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
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import {
  type HelpMessageRequest,
  limits,
  useCreateHelpMessageMutation,
  useGetBookingQuery,
} from '../../store/api';
import { formatSlot } from '../../utils/dates';
import { formatInteger } from '../../utils/money';

const MAX_BODY_LENGTH = limits.HelpMessageRequest.body;

export function MessageForm({ bookingId }: { bookingId: string | undefined }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [createHelpMessage] = useCreateHelpMessageMutation();
  const form = useForm({ defaultValues: { body: '' } });
  const draft = useWatch({ control: form.control, name: 'body' });
  const guard = useUnsavedChangesGuard(draft.trim() !== '');
  const { error, isSubmitting, submitForm } = useFormSubmission(
    form,
    sendMessage,
  );

  async function sendMessage({ body }: HelpMessageRequest) {
    Keyboard.dismiss();
    await createHelpMessage({
      helpMessageRequest: { body, booking_id: bookingId },
    }).unwrap();
    form.reset();
    showSnackbar(t('help.form.sent', { returnObjects: true }));
  }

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
      <ErrorBanner error={error} />
      <Button
        label={t('help.form.send')}
        isCompact
        isLoading={isSubmitting}
        onPress={submitForm}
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
