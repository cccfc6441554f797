import type { Control, FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits, type ProfileRequest } from '../../store/api';
import { FormTextField, type TextFieldProps } from '../design-system';

interface ProfileNameFieldProps<Values extends ProfileRequest> extends Pick<
  TextFieldProps,
  | 'autoFocus'
  | 'hint'
  | 'onSubmitEditing'
  | 'returnKeyType'
  | 'submitBehavior'
  | 'testID'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function ProfileNameField<Values extends ProfileRequest>(
  props: ProfileNameFieldProps<Values>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      rules={{
        validate: (name: string) =>
          name.trim() !== '' || t('account.profile.nameRequired'),
      }}
      label={t('account.profile.name')}
      maxLength={limits.ProfileRequest.name}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
    />
  );
}
