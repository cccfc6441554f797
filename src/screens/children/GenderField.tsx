import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Field, OptionGrid, OptionTile } from '../../components/design-system';
import type { Gender } from '../../store/api';
import type { ChildFormValues } from './childFormValues';

const GENDERS: Gender[] = ['girl', 'boy'];

export function GenderField({
  control,
}: {
  control: Control<ChildFormValues>;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'gender',
    rules: { required: t('children.gender.required') },
  });
  const label = t('children.gender.label');

  function handleSelect(gender: Gender) {
    Keyboard.dismiss();
    field.onChange(gender);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <OptionGrid label={label} columnCount={GENDERS.length}>
        {GENDERS.map(gender => (
          <OptionTile
            key={gender}
            label={t(`children.gender.${gender}`)}
            isSelected={gender === field.value}
            onPress={() => handleSelect(gender)}
            testID={`child-gender-${gender}`}
          />
        ))}
      </OptionGrid>
    </Field>
  );
}
