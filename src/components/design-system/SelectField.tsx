import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard } from 'react-native';

import { DETAIL_SEPARATOR } from '../../utils/text';
import { Field, type FieldProps } from './Field';
import { getFieldFrameStyle } from './fieldStyles';
import { Icon } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Stack } from './Stack';
import { Text } from './Text';

type SelectFieldProps = FieldProps & {
  value?: string | null;
  /** Secondary text after `value`. */
  valueDetail?: string;
  placeholder: string;
  onPress: () => void;
  testID?: string;
};

/** A field that opens a picker. */
export function SelectField({
  value,
  valueDetail,
  placeholder,
  onPress,
  testID,
  ...fieldProps
}: SelectFieldProps) {
  const text = value || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <ScalingPressable
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={handlePress}
        testID={testID}
        style={getFieldFrameStyle({ isInvalid: Boolean(fieldProps.error) })}
      >
        <Stack flex={1} paddingVertical="sm">
          <Text color={value ? 'text' : 'textMuted'}>
            {text}
            {valueDetail ? (
              <Text color="textSecondary">
                {DETAIL_SEPARATOR + valueDetail}
              </Text>
            ) : null}
          </Text>
        </Stack>
        <Icon icon={ChevronDown} color="textSecondary" />
      </ScalingPressable>
    </Field>
  );
}
