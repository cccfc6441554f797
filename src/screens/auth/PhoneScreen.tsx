import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '../../components/design-system';
import { ErrorBanner } from '../../components/feedback';
import {
  ActionBar,
  ScreenContent,
  ScreenHeading,
  ScreenLayout,
} from '../../components/layout';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { limits, useRequestCodeMutation } from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { formatPhoneInput, isMobileNumber } from './phoneInput';
import { useResendTimer } from './useResendTimer';

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { phone: '' } });
  const [requestCode, { data: lastSentCode }] = useRequestCodeMutation();
  const { remainingSeconds, restartTimer } = useResendTimer(0);

  const { error, isSubmitting, submitForm } = useFormSubmission(
    form,
    async ({ phone }) => {
      // After "Change number" without a change, the server would refuse a second code and the first still works.
      if (
        lastSentCode &&
        remainingSeconds > 0 &&
        formatPhoneInput(lastSentCode.phone) === phone
      ) {
        navigation.navigate('Code', {
          phone: lastSentCode.phone,
          resendAfterSeconds: remainingSeconds,
        });
        return;
      }
      const sentCode = await requestCode({
        signInCodeRequest: { phone },
      }).unwrap();
      restartTimer(sentCode.resend_after_seconds);
      if (navigation.isFocused()) {
        navigation.navigate('Code', {
          phone: sentCode.phone,
          resendAfterSeconds: sentCode.resend_after_seconds,
        });
      }
    },
  );

  return (
    <ScreenLayout
      footer={
        <ActionBar hasDivider={false}>
          <ErrorBanner error={error} />
          <Button
            label={t('auth.phone.action')}
            isLoading={isSubmitting}
            onPress={submitForm}
            testID="phone-submit"
          />
        </ActionBar>
      }
      testID="phone-screen"
    >
      <ScreenContent gap="xxl">
        <ScreenHeading
          title={t('auth.phone.title')}
          subtitle={t('auth.phone.subtitle')}
        />
        <FormTextField
          control={form.control}
          name="phone"
          rules={{
            validate: phone =>
              isMobileNumber(phone) || t('errors.fields.invalidPhone'),
          }}
          formatText={formatPhoneInput}
          label={t('auth.phone.label')}
          hint={t('auth.phone.hint')}
          prefix={t('auth.phone.countryCode')}
          maxLength={limits.SignInCodeRequest.phone}
          autoFocus
          autoComplete="tel"
          inputMode="tel"
          onSubmitEditing={submitForm}
          testID="phone-input"
        />
      </ScreenContent>
    </ScreenLayout>
  );
}
