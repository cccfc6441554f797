import { StyleSheet, type ViewProps } from 'react-native';

import { radius, sizes, spacing } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';
import { useAnimatedBackground } from './useAnimatedBackground';

type ChipProps = Omit<Action, 'isDisabled'> &
  Pick<ViewProps, 'onLayout'> & {
    icon?: IconComponent;
    isSelected?: boolean;
    /** Reduces the side padding, for chips that share the width of a row. */
    isCompact?: boolean;
    /** Defaults to `radio` if `isSelected` is given, and to `button` otherwise. */
    role?: 'button' | 'checkbox' | 'radio' | 'tab';
  };

export function Chip({
  label,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  isCompact,
  onPress,
  ...pressableProps
}: ChipProps) {
  const backgroundStyle = useAnimatedBackground(
    isSelected ? 'text' : 'surface',
  );
  const color = isSelected ? 'textInverse' : 'text';

  return (
    <ScalingPressable
      {...pressableProps}
      {...(role === 'tab'
        ? { 'aria-selected': isSelected }
        : { 'aria-checked': isSelected })}
      role={role}
      onPress={() => onPress()}
      style={[styles.chip, isCompact && styles.compact, backgroundStyle]}
    >
      {icon && <Icon icon={icon} color={color} size={sizes.iconSmall} />}
      <Text variant="small" weight="semiBold" color={color} align="center">
        {label}
      </Text>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  compact: { paddingHorizontal: spacing.sm },
});
