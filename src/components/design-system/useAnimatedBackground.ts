import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorName, colors, motion } from '../../theme';

/** Returns an animated style whose background fades to `color` when it changes. */
export function useAnimatedBackground(color: ColorName) {
  const backgroundColor = colors[color];
  const timing = motion.selection;
  return useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, timing),
  }));
}
