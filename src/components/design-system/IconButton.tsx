import { StyleSheet } from 'react-native';

import { colors, shadows, sizes } from '../../theme';
import { Badge, useBadgeLabel } from './Badge';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { ScalingPressable } from './ScalingPressable';

type IconButtonProps = Pick<Action, 'label' | 'onPress' | 'testID'> & {
  icon: IconComponent;
  variant?: 'raised' | 'plain';
  badgeCount?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'raised',
  badgeCount = 0,
  onPress,
  testID,
}: IconButtonProps) {
  const ariaLabel = useBadgeLabel(label, badgeCount);
  const isRaised = variant === 'raised';

  return (
    <ScalingPressable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, isRaised ? styles.raised : styles.plain]}
    >
      <Icon
        icon={icon}
        color={isRaised ? 'text' : 'textSecondary'}
        size={isRaised ? sizes.iconLarge : sizes.icon}
      />
      <Badge count={badgeCount} style={styles.badge} />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  raised: { backgroundColor: colors.background, ...shadows.control },
  // Aligns the icon, rather than its touch target, with the end of the row.
  plain: { marginRight: -10 },
  badge: { position: 'absolute', top: -5, right: -5 },
});
