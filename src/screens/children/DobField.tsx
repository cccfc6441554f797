import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text, TextField } from '../../components/design-system';
import { useIsLargeText } from '../../hooks/useFontScale';
import { formatAge } from '../../utils/children';
import { validateDob, type ChildFormValues } from './childFormValues';
import { applyDateEdit, convertToDateText, parseDateText } from './dateText';
import type { AgeLookup } from './useAgeLookup';

/** Leaves room for a pasted date in any format. */
const MAX_TEXT_LENGTH = 32;

interface DobFieldProps {
  control: Control<ChildFormValues>;
  ageLookup: AgeLookup;
}

export function DobField({ control, ageLookup }: DobFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'dob', rules: { validate: validateDob } });

  const age =
    ageLookup.ageMonths === undefined
      ? undefined
      : formatAge(ageLookup.ageMonths);
  // With large text, the date needs the whole width of the field.
  const isAgeBelow = useIsLargeText();

  function handleBlur() {
    const dob = parseDateText(value);
    if (dob) {
      onChange(convertToDateText(dob));
    }
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      label={t('children.dob.label')}
      placeholder={t('children.dob.placeholder')}
      value={value}
      error={fieldState.error?.message ?? ageLookup.dobError}
      onChangeText={text => onChange(applyDateEdit(value, text))}
      onBlur={handleBlur}
      maxLength={MAX_TEXT_LENGTH}
      inputMode="numeric"
      returnKeyType="done"
      autoComplete="off"
      hint={isAgeBelow ? age : undefined}
      trailing={
        age !== undefined &&
        !isAgeBelow && (
          <Text variant="small" color="textSecondary" testID="child-age">
            {age}
          </Text>
        )
      }
      testID="child-dob"
    />
  );
}
