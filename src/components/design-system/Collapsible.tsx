import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { motion } from '../../theme';
import { usePresence } from './usePresence';

type CollapsibleProps = { isExpanded: boolean; children: ReactNode };

/** Animates between zero height and the height of its children, which are unmounted while collapsed. */
export function Collapsible({ isExpanded, children }: CollapsibleProps) {
  const { isMounted, progress } = usePresence({
    isVisible: isExpanded,
    enter: motion.content,
    exit: motion.content,
  });
  const contentHeight = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({
    height: contentHeight.get() * progress.get(),
    opacity: progress.get(),
  }));

  if (!isMounted) {
    return null;
  }
  return (
    <Animated.View style={[styles.clip, heightStyle]}>
      <View
        onLayout={event => contentHeight.set(event.nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, right: 0, left: 0 },
});
