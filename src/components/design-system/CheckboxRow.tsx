import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, sizes, spacing } from '../../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';
import { useAnimatedBackground } from './useAnimatedBackground';

type CheckboxRowProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
  testID?: string;
};

export function CheckboxRow({
  label,
  isChecked,
  onChange,
  error,
  testID,
}: CheckboxRowProps) {
  const backgroundStyle = useAnimatedBackground(
    isChecked ? 'text' : 'background',
  );
  const uncheckedBorderColor = error ? colors.danger : colors.borderStrong;
  const borderColor = isChecked ? colors.text : uncheckedBorderColor;

  return (
    <Field label={label} isLabelHidden error={error}>
      <ScalingPressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        testID={testID}
        style={styles.target}
      >
        <Row gap="md" align="flex-start">
          <Animated.View style={[styles.box, { borderColor }, backgroundStyle]}>
            {isChecked && (
              <Icon
                icon={Check}
                color="textInverse"
                size={sizes.iconSmall}
                strokeWidth={2.5}
              />
            )}
          </Animated.View>
          <Text variant="small" style={styles.label}>
            {label}
          </Text>
        </Row>
      </ScalingPressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: sizes.borderMedium,
  },
  label: { paddingTop: spacing.xxs },
});
