import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/design-system';
import {
  ScreenContent,
  ScreenHeading,
  ScreenLayout,
} from '../../components/layout';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { limits, useRequestCodeMutation } from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { formatPhoneInput, isMobileNumber } from './phoneInput';
import { SubmitBar } from './SubmitBar';
import { useResendTimer } from './useResendTimer';

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { phone: '' } });
  const [requestCode, { data: lastSentCode }] = useRequestCodeMutation();
  const { remainingSeconds, restartTimer } = useResendTimer(0);

  const submission = useFormSubmission(form, async ({ phone }) => {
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
  });

  return (
    <ScreenLayout
      footer={
        <SubmitBar
          label={t('auth.phone.action')}
          submission={submission}
          testID="phone-submit"
        />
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
          onSubmitEditing={submission.submitForm}
          testID="phone-input"
        />
      </ScreenContent>
    </ScreenLayout>
  );
}
