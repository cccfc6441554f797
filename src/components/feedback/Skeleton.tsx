import type { ViewStyle } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { useLoopProgress } from '../../hooks/useLoopProgress';
import { colors, motion, radius, type RadiusName } from '../../theme';

const CYCLE_COLORS = [
  colors.surfaceStrong,
  colors.surface,
  colors.surfaceStrong,
];

type SkeletonProps = Pick<
  ViewStyle,
  'aspectRatio' | 'flex' | 'height' | 'width'
> & { radius?: RadiusName };

/** A placeholder with the size of the content that is loading. */
export function Skeleton({
  radius: radiusName = 'tile',
  ...dimensions
}: SkeletonProps) {
  const progress = useLoopProgress(motion.skeletonCycleMs);
  const pulseStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      progress.get(),
      [0, 0.5, 1],
      CYCLE_COLORS,
    ),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[dimensions, { borderRadius: radius[radiusName] }, pulseStyle]}
    />
  );
}
