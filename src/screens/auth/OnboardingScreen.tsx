import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { images } from '../../assets/images';
import {
  CheckboxRow,
  FormTextField,
  InfoCard,
  Stack,
} from '../../components/design-system';
import { ProfileNameField } from '../../components/features/ProfileNameField';
import { SignOutDialog } from '../../components/features/SignOutDialog';
import {
  ScreenContent,
  ScreenHeading,
  ScreenLayout,
} from '../../components/layout';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import {
  limits,
  useCompleteOnboardingMutation,
  useGetShopQuery,
} from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionEffects';
import { spacing } from '../../theme';
import { SubmitBar } from './SubmitBar';
import { useAndroidBackButton } from './useAndroidBackButton';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [completeOnboarding] = useCompleteOnboardingMutation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const form = useForm({
    defaultValues: { name: '', referral_code: '', has_consented: false },
  });
  const { errors, isDirty, submitCount } = form.formState;
  const consent = useController({
    control: form.control,
    name: 'has_consented',
    rules: { required: t('auth.onboarding.consentRequired') },
  });
  const submission = useFormSubmission(form, values =>
    completeOnboarding({
      onboardingRequest: {
        name: values.name.trim(),
        referral_code: values.referral_code.trim() || null,
        has_consented: true,
      },
    }).unwrap(),
  );

  // On a small phone the checkbox and its error are outside the viewport.
  const contentRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isOnlyConsentMissing = Boolean(errors.has_consented) && !errors.name;
  const revealConsent = useEffectEvent(() => {
    if (isOnlyConsentMissing) {
      Keyboard.dismiss();
      contentRef.current?.scrollToEnd();
    }
  });
  useEffect(() => revealConsent(), [submitCount]);

  function leaveOnboarding() {
    if (isDirty) {
      setIsConfirmingSignOut(true);
    } else {
      dispatch(signOut());
    }
  }
  useAndroidBackButton(leaveOnboarding);

  return (
    <ScreenLayout
      onBack={leaveOnboarding}
      footer={
        <SubmitBar
          label={t('auth.onboarding.action')}
          submission={submission}
          testID="onboarding-submit"
        />
      }
      testID="onboarding-screen"
    >
      <ScreenContent ref={contentRef} gap="xxl">
        <ScreenHeading
          title={t('auth.onboarding.title')}
          subtitle={t('auth.onboarding.subtitle')}
        />
        <Stack gap="xl" paddingTop="xs">
          <ProfileNameField
            control={form.control}
            name="name"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('referral_code')}
            testID="onboarding-name"
          />
          <Stack gap="md">
            <FormTextField
              control={form.control}
              name="referral_code"
              label={t('auth.onboarding.referralCode')}
              isOptional
              isCode
              maxLength={limits.OnboardingRequest.referral_code}
              autoComplete="off"
              keyboardType="ascii-capable"
              returnKeyType="done"
              testID="onboarding-referral-code"
            />
            <ReferralRewardCard />
          </Stack>
        </Stack>
        <Stack justify="flex-end" style={styles.consent}>
          <CheckboxRow
            label={t('auth.onboarding.consent')}
            isChecked={consent.field.value}
            onChange={consent.field.onChange}
            error={consent.fieldState.error?.message}
            testID="onboarding-consent"
          />
        </Stack>
      </ScreenContent>
      <SignOutDialog
        isVisible={isConfirmingSignOut}
        message={t('common.discardChanges.message')}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </ScreenLayout>
  );
}

function ReferralRewardCard() {
  const { t } = useTranslation();
  const { data: shop } = useGetShopQuery();

  return (
    shop && (
      <InfoCard
        image={images.coins}
        title={t('auth.onboarding.reward.title', {
          coins: shop.referral_coins,
          gems: shop.referral_gems,
        })}
        message={t('auth.onboarding.reward.message')}
        isCompact
      />
    )
  );
}

const styles = StyleSheet.create({
  // The margin cancels the content's bottom padding, so the checkbox sits next to its button.
  consent: { flexGrow: 1, marginBottom: -spacing.lg },
});
