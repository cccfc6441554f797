import Smartphone from 'lucide-react-native/icons/smartphone';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow } from '../../components/design-system';
import { ProfileNameField } from '../../components/features/ProfileNameField';
import { DiscardChangesDialog, ErrorBanner } from '../../components/feedback';
import {
  ActionBar,
  ScreenContent,
  ScreenLayout,
} from '../../components/layout';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import {
  type ProfileRequest,
  type ProfileResponse,
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../../store/api';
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
  const showSnackbar = useSnackbar();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm<ProfileRequest>({
    defaultValues: { name: profile.name },
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const { error, isSubmitting, submitForm } = useFormSubmission(
    form,
    saveProfile,
  );

  async function saveProfile(profileRequest: ProfileRequest) {
    await updateProfile({ profileRequest }).unwrap();
    showSnackbar({ title: t('account.profile.saved') });
    guard.closeForm();
  }

  return (
    <>
      <ScreenContent gap="xxl">
        <ProfileNameField
          control={form.control}
          name="name"
          hint={t('account.profile.nameHint')}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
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
        <ErrorBanner error={error} />
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
          testID="profile-save"
        />
      </ActionBar>
      <DiscardChangesDialog guard={guard} />
    </>
  );
}
