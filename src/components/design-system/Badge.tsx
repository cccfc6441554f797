import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { colors, motion, radius, spacing } from '../../theme';
import { Text } from './Text';

const CHANGE_SCALE = 1.25;

type BadgeProps = { count: number; style?: StyleProp<ViewStyle> };

/** A piece count, hidden at 0. Its control announces the count through `useBadgeLabel`. */
export function Badge({ count, style }: BadgeProps) {
  const previousCount = useRef(count);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (count !== previousCount.current) {
      previousCount.current = count;
      scale.set(CHANGE_SCALE);
      scale.set(withSpring(1, motion.bounceSpring));
    }
  }, [count, scale]);

  if (count === 0) {
    return null;
  }
  return (
    <Animated.View aria-hidden style={[styles.badge, style, scaleStyle]}>
      <Text
        variant="caption"
        weight="semiBold"
        color="textInverse"
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {count}
      </Text>
    </Animated.View>
  );
}

/** Returns the accessible name of a control that carries a `Badge`. */
export function useBadgeLabel(label: string, count: number): string {
  const { t } = useTranslation();
  return count === 0
    ? label
    : t('common.labelWithPieceCount', { label, count });
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  count: { fontSize: 11 },
});
