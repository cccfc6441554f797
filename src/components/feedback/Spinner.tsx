import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '../../hooks/useLoopProgress';
import { colors, motion, radius, sizes } from '../../theme';

export function Spinner({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const progress = useLoopProgress(motion.loadingCycleMs);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.ring, isCompact && styles.compact, rotationStyle]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 40,
    height: 40,
    alignSelf: 'center',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.surfaceStrong,
    borderTopColor: colors.accent,
  },
  compact: {
    width: sizes.icon,
    height: sizes.icon,
    borderWidth: sizes.borderThick,
  },
});
