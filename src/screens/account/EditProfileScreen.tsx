import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  IconTile,
  ListRow,
} from '../../components/design-system';
import { DiscardChangesDialog, ErrorBanner } from '../../components/feedback';
import {
  ActionBar,
  ScreenContent,
  ScreenLayout,
} from '../../components/layout';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import {
  limits,
  type ProfileRequest,
  type ProfileResponse,
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../../store/api';
import { applyFieldErrors } from '../../utils/errors';
import { formatPhone } from '../../utils/phone';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { data: profile } = useGetProfileQuery();

  return (
    <ScreenLayout
      title={t('account.profile.title')}
      testID="edit-profile-screen"
    >
      {profile && <ProfileForm profile={profile} />}
    </ScreenLayout>
  );
}

function ProfileForm({ profile }: { profile: ProfileResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [updateProfile] = useUpdateProfileMutation();
  const [saveError, setSaveError] = useState<unknown>();
  const form = useForm<ProfileRequest>({
    defaultValues: { name: profile.name },
  });
  const { isDirty, isSubmitting } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);

  const saveProfile = form.handleSubmit(async profileRequest => {
    setSaveError(undefined);
    const { error } = await updateProfile({ profileRequest });
    if (error) {
      setSaveError(applyFieldErrors(error, form) ? undefined : error);
      return;
    }

    showSnackbar({ title: t('account.profile.saved') });
    guard.allowLeaving();
    // The parent may have left the screen during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <>
      <ScreenContent gap="xxl">
        <FormTextField
          control={form.control}
          name="name"
          rules={{
            validate: name =>
              name.trim() !== '' || t('account.profile.nameRequired'),
          }}
          label={t('account.profile.name')}
          hint={t('account.profile.nameHint')}
          maxLength={limits.ProfileRequest.name}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => saveProfile()}
          testID="profile-name"
        />
        <ListRow
          leading={<IconTile icon={Smartphone} />}
          title={formatPhone(profile.phone)}
          subtitle={t('account.profile.phoneHint')}
          isCompact
        />
      </ScreenContent>
      <ActionBar>
        <ErrorBanner error={saveError} />
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={saveProfile}
          testID="profile-save"
        />
      </ActionBar>
      <DiscardChangesDialog guard={guard} />
    </>
  );
}
