import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { useLoopProgress } from '../../hooks/useLoopProgress';
import { type ColorName, colors, motion, radius, spacing } from '../../theme';

const DOT_COUNT = 3;

/** Covers its parent with three pulsing dots. */
export function LoadingDots({ color }: { color: ColorName }) {
  const progress = useLoopProgress(motion.loadingCycleMs);
  return (
    <View style={[StyleSheet.absoluteFill, styles.dots]}>
      {Array.from({ length: DOT_COUNT }, (_, index) => (
        <Dot
          key={index}
          color={color}
          phase={index / DOT_COUNT}
          progress={progress}
        />
      ))}
    </View>
  );
}

type DotProps = {
  color: ColorName;
  phase: number;
  progress: SharedValue<number>;
};

function Dot({ color, phase, progress }: DotProps) {
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.65 + 0.35 * Math.cos(2 * Math.PI * (progress.get() - phase)),
  }));
  return (
    <Animated.View
      style={[styles.dot, { backgroundColor: colors[color] }, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
