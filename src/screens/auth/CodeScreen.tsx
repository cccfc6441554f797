import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CODE_LENGTH,
  CodeField,
  RichText,
  Row,
  Stack,
  Text,
  TextButton,
} from '../../components/design-system';
import {
  ScreenContent,
  ScreenHeading,
  ScreenLayout,
} from '../../components/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/sessionEffects';
import type { ScreenProps } from '../../types/navigation';
import { formatCountdown } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';
import { SubmitBar } from './SubmitBar';
import { useResendTimer } from './useResendTimer';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { phone, resendAfterSeconds } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, resend] = useRequestCodeMutation();
  const { remainingSeconds, restartTimer } = useResendTimer(resendAfterSeconds);
  useAnnouncement(resend.isSuccess ? t('auth.code.resent') : undefined);

  // Validation on change would report each digit of a correction as an incomplete code.
  const form = useForm({
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name: 'code',
    rules: {
      validate: code =>
        code.length === CODE_LENGTH || t('errors.fields.invalidCode'),
    },
  });
  const submission = useFormSubmission(form, async ({ code }) => {
    const session = await verifyCode({
      verifyCodeRequest: { phone, code },
    }).unwrap();
    await dispatch(startSession(session));
  });

  function changeCode(code: string) {
    onChange(code);
    form.clearErrors();
  }

  async function resendCode() {
    const result = await requestCode({ signInCodeRequest: { phone } });
    submission.setError(result.error);
    if (result.data) {
      restartTimer(result.data.resend_after_seconds);
      changeCode('');
      form.setFocus('code');
    }
  }

  return (
    <ScreenLayout
      footer={
        <SubmitBar
          label={t('common.continue')}
          submission={submission}
          testID="code-submit"
        />
      }
      testID="code-screen"
    >
      <ScreenContent gap="xxl">
        <ScreenHeading
          title={t('auth.code.title')}
          subtitle={
            <RichText
              i18nKey={`auth.code.${resend.isSuccess ? 'resentTo' : 'sentTo'}`}
              values={{ phone: formatPhone(phone) }}
            />
          }
        />
        <Stack gap="md">
          <CodeField
            ref={ref}
            label={t('auth.code.label')}
            value={value}
            error={fieldState.error?.message}
            autoFocus
            onChangeText={changeCode}
            onComplete={submission.submitForm}
            onSubmitEditing={submission.submitForm}
            testID="code-input"
          />
          <Row canWrap justify="space-between">
            {remainingSeconds > 0 ? (
              <Text
                variant="small"
                color="textSecondary"
                testID="code-resend-timer"
              >
                <RichText
                  i18nKey="auth.code.resendIn"
                  values={{ time: formatCountdown(remainingSeconds) }}
                />
              </Text>
            ) : (
              <TextButton
                label={t('auth.code.resend')}
                isDisabled={resend.isLoading}
                onPress={resendCode}
                testID="code-resend"
              />
            )}
            <TextButton
              label={t('auth.code.changeNumber')}
              onPress={navigation.goBack}
              testID="code-change-number"
            />
          </Row>
        </Stack>
      </ScreenContent>
    </ScreenLayout>
  );
}
