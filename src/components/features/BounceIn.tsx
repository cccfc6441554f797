import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '../../theme';

const INITIAL_SCALE = 0.8;

/** Scales `children` up on a spring when they mount. Marks a completed payment. */
export function BounceIn({ children }: { children: ReactNode }) {
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(1, motion.bounceSpring));
  }, [scale]);

  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
