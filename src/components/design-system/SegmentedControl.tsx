import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radius, sizes, spacing } from '../../theme';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';
import { useAnimatedBackground } from './useAnimatedBackground';

const PALETTES = {
  unselected: {
    background: 'surface',
    foreground: 'textSecondary',
    border: 'transparent',
  },
  success: {
    background: 'success',
    foreground: 'textInverse',
    border: 'transparent',
  },
  outline: { background: 'background', foreground: 'text', border: 'text' },
} satisfies Record<string, Record<string, ColorName>>;

export type SegmentOption<Value extends string> = {
  value: Value;
  label: string;
  /** The style of the segment while it is selected. */
  variant: 'success' | 'outline';
  testID?: string;
};

type SegmentedControlProps<Value extends string> = {
  /** The group's name for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Segment
          key={option.value}
          option={option}
          groupLabel={label}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

type SegmentProps = {
  option: SegmentOption<string>;
  groupLabel: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

function Segment({
  option,
  groupLabel,
  isSelected,
  isDisabled,
  onPress,
}: SegmentProps) {
  const palette = PALETTES[isSelected ? option.variant : 'unselected'];
  const backgroundStyle = useAnimatedBackground(palette.background);

  return (
    <ScalingPressable
      role="radio"
      aria-checked={isSelected}
      // VoiceOver does not read the name of a container.
      accessibilityHint={groupLabel}
      disabled={isDisabled}
      onPress={onPress}
      testID={option.testID}
      style={[
        styles.segment,
        { borderColor: colors[palette.border] },
        backgroundStyle,
      ]}
    >
      <Text variant="small" weight="semiBold" color={palette.foreground}>
        {option.label}
      </Text>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  segment: {
    minWidth: 60,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 11 - sizes.borderMedium,
    borderRadius: radius.control,
    borderWidth: sizes.borderMedium,
  },
});
