import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';

type TextButtonProps = Action & {
  icon?: IconComponent;
  color?: ColorName;
  role?: 'button' | 'link';
  'aria-expanded'?: boolean;
};

export function TextButton({
  label,
  icon,
  color = 'accent',
  isDisabled,
  onPress,
  ...pressableProps
}: TextButtonProps) {
  const foreground = isDisabled ? 'textMuted' : color;
  return (
    <ScalingPressable
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon icon={icon} color={foreground} size={sizes.iconMedium} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
  },
});
