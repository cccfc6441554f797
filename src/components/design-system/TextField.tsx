import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import {
  codeLetterSpacing,
  colors,
  fontFamilies,
  maxFontScale,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { Field, type FieldProps } from './Field';
import { getFieldFrameStyle, noOutlineStyle } from './fieldStyles';
import { Text } from './Text';

const CODE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'characters',
  autoCorrect: false,
};

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    prefix?: string;
    trailing?: ReactNode;
    /** Uses the spaced code type and an upper-case keyboard without corrections. */
    isCode?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  success,
  error,
  prefix,
  trailing,
  isCode,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      success={success}
      error={error}
    >
      <View
        style={getFieldFrameStyle({ isFocused, isInvalid: Boolean(error) })}
      >
        {prefix ? (
          <View style={styles.prefix}>
            <Text weight="semiBold">{prefix}</Text>
          </View>
        ) : null}
        <TextInput
          aria-label={isOptional ? `${label} ${t('common.optional')}` : label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          // iOS takes the caret's colour from selectionColor; on Android it would hide selected text.
          selectionColor={Platform.select({ ios: colors.accent })}
          {...(isCode && CODE_INPUT_PROPS)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isCode && styles.code,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: {
    paddingRight: spacing.md,
    borderRightWidth: sizes.border,
    borderRightColor: colors.border,
  },
  // No lineHeight: on iOS it moves a single line off the vertical centre.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    ...noOutlineStyle,
  },
  code: { fontFamily: fontFamilies.semiBold, letterSpacing: codeLetterSpacing },
  multiline: {
    minHeight: 94,
    maxHeight: 200,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
