import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '../../components/layout';
import { colors, motion, sizes, spacing } from '../../theme';
import { BagButton } from './BagButton';
import { useCarouselLayout } from './LookCarousel';

interface LookScrollViewProps {
  title: string;
  caption: string | undefined;
  /** Starts with the `LookCarousel`. */
  children: ReactNode;
}

/** Scrolls under a transparent header, which turns white and shows the title as the carousel leaves. */
export function LookScrollView({
  title,
  caption,
  children,
}: LookScrollViewProps) {
  const insets = useSafeAreaInsets();
  const carouselHeight = useCarouselLayout().height;
  const opaqueOffset = (carouselHeight - insets.top - sizes.header) / 2;
  const [isOpaque, setIsOpaque] = useState(false);
  const timing = motion.content;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, timing),
  }));

  return (
    <>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.headerFill, fadeStyle]}
        />
        <Header
          title={isOpaque ? title : undefined}
          caption={isOpaque ? caption : undefined}
          right={<BagButton />}
        />
      </View>
      <ScrollView
        onScroll={event =>
          setIsOpaque(event.nativeEvent.contentOffset.y > opaqueOffset)
        }
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        testID="look-content"
      >
        <View
          style={[
            styles.overscrollFill,
            { top: -carouselHeight, height: carouselHeight },
          ]}
        />
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  headerFill: { backgroundColor: colors.background },
  content: { paddingBottom: spacing.md },
  // Continues the carousel's colour when iOS bounces at the top.
  overscrollFill: {
    position: 'absolute',
    right: 0,
    left: 0,
    backgroundColor: colors.surface,
  },
});
