import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '../../theme';
import { Field } from './Field';
import { getFieldBorderStyle, noOutlineStyle } from './fieldStyles';
import { Row } from './Row';
import { Text } from './Text';

export const CODE_LENGTH = 6;

const FULL_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

type CodeFieldProps = Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing' | 'testID'
> & {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when a change results in `CODE_LENGTH` digits. */
  onComplete: (code: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
};

/** One invisible input over six cells, so that typing, paste and SMS autofill all work. */
export function CodeField({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  ...inputProps
}: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text: string) {
    const code = extractCode(text, value);
    if (code === value) {
      return;
    }
    onChangeText(code);
    if (code.length === CODE_LENGTH) {
      onComplete(code);
    }
  }

  return (
    <Field label={label} isLabelHidden error={error}>
      <View>
        <Row aria-hidden gap="sm" paddingBottom="tight">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                getFieldBorderStyle({
                  isFocused: isFocused && index === activeIndex,
                  isInvalid: Boolean(error),
                }),
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          {...inputProps}
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          inputMode="numeric"
          // No caretHidden: without a caret, Android offers no Paste menu.
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

/** A pasted full code, alone or inside a message, replaces `previousCode`. */
function extractCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const candidate = FULL_CODE_PATTERN.exec(insertedText)?.[0] ?? text;
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    // iOS sends no touches to a view whose opacity is below 0.01.
    opacity: 0.02,
    // Text this small ends at the left edge, so any tap puts the caret after it.
    fontSize: 1,
    color: colors.transparent,
    ...noOutlineStyle,
  },
});
