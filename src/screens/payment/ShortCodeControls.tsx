import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  type TextFieldProps,
} from '../../components/design-system';
import {
  formatShortCodeInput,
  normalizeShortCode,
  SHORT_CODE_LENGTH,
} from './shortCode';
import type { ShortCodeForm } from './useShortCodeForm';

interface ShortCodeFieldProps extends Pick<TextFieldProps, 'isLabelHidden'> {
  form: ShortCodeForm;
}

export function ShortCodeField({ form, ...fieldProps }: ShortCodeFieldProps) {
  const { t } = useTranslation();
  const length = SHORT_CODE_LENGTH;

  return (
    <FormTextField
      {...fieldProps}
      control={form.control}
      name="code"
      rules={{
        validate: code =>
          normalizeShortCode(code).length === length ||
          t('payment.code.wrongLength', { length }),
      }}
      formatText={formatShortCodeInput}
      label={t('payment.code.label')}
      hint={t('payment.code.hint', { length })}
      isCode
      autoComplete="off"
      keyboardType="ascii-capable"
      returnKeyType="done"
      onSubmitEditing={form.isSubmitting ? undefined : () => form.submitCode()}
      testID="scan-code-input"
    />
  );
}

export function ShortCodeSubmitButton({ form }: { form: ShortCodeForm }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.continue')}
      isLoading={form.isSubmitting}
      onPress={form.submitCode}
      testID="scan-code-submit"
    />
  );
}
