import type { ComponentProps, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type PressableScaleProps = Omit<
  PressableProps,
  'children' | 'onPressIn' | 'onPressOut' | 'style'
> & {
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
};

/** The base of every control. Its role is `button` unless `role` is given. */
export function PressableScale({
  style,
  ...pressableProps
}: PressableScaleProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => scale.set(motion.pressScale)}
      onPressOut={() => scale.set(withSpring(1, motion.pressSpring))}
      style={[style, scaleStyle]}
    />
  );
}
