import { StyleSheet } from 'react-native';

import { type ColorName, colors, radius, sizes, spacing } from '../../theme';
import type { Action } from './Button';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';
import { useAnimatedBackground } from './useAnimatedBackground';

const PALETTES = {
  unselected: {
    background: 'surface',
    label: 'text',
    caption: 'textSecondary',
  },
  selected: {
    background: 'text',
    label: 'textInverse',
    caption: 'textInverseSecondary',
  },
  disabled: {
    background: 'background',
    label: 'textMuted',
    caption: 'textSecondary',
  },
} satisfies Record<string, Record<string, ColorName>>;

type OptionTileProps = Action & {
  caption?: string;
  isSelected: boolean;
  /** `date` is taller and has the caption above the label. */
  variant?: 'standard' | 'date';
};

export function OptionTile({
  label,
  caption,
  isSelected,
  isDisabled,
  variant = 'standard',
  onPress,
  ...pressableProps
}: OptionTileProps) {
  const enabledPalette = isSelected ? PALETTES.selected : PALETTES.unselected;
  const palette = isDisabled ? PALETTES.disabled : enabledPalette;
  const backgroundStyle = useAnimatedBackground(palette.background);
  const isDate = variant === 'date';

  return (
    <ScalingPressable
      {...pressableProps}
      role="radio"
      aria-checked={isSelected && !isDisabled}
      disabled={isDisabled}
      // Seven date tiles are narrower than the touch target on small phones.
      hitSlop={spacing.tight / 2}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isDate && styles.date,
        isDisabled && styles.disabled,
        backgroundStyle,
      ]}
    >
      <Text
        variant={isDate ? 'heading' : 'small'}
        weight={isDisabled ? 'regular' : 'semiBold'}
        color={palette.label}
        align="center"
      >
        {label}
      </Text>
      {caption ? (
        <Text variant="caption" color={palette.caption} align="center">
          {caption}
        </Text>
      ) : null}
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  date: { minHeight: 64, flexDirection: 'column-reverse' },
  disabled: {
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
