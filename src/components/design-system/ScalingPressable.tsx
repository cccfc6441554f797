import type { ComponentProps, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type ScalingPressableProps = Omit<
  PressableProps,
  'children' | 'onPressIn' | 'onPressOut' | 'style'
> & {
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
};

/** The base of every control. */
export function ScalingPressable({
  role = 'button',
  style,
  ...pressableProps
}: ScalingPressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      // React Native maps `tab` to no iOS trait, so VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPressIn={() => scale.set(motion.pressScale)}
      onPressOut={() => scale.set(withSpring(1, motion.pressSpring))}
      style={[style, scaleStyle]}
    />
  );
}
