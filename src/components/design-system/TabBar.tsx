import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radius, shadows, sizes, spacing } from '../../theme';
import { Badge, useBadgeLabel } from './Badge';
import { Icon, type IconComponent } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';

const TAB_WIDTH = 72;
const TRACK_PADDING = 6;

export type TabBarItem = {
  key: string;
  label: string;
  icon: IconComponent;
  badgeCount?: number;
  testID?: string;
};

type TabBarProps = {
  items: readonly TabBarItem[];
  activeIndex: number;
  onSelect: (index: number) => void;
};

/** `ScreenLayout` draws the divider above it, because that depends on the scroll position. */
export function TabBar({ items, activeIndex, onSelect }: TabBarProps) {
  const insets = useSafeAreaInsets();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const spring = motion.bounceSpring;
  const maxOffset = (items.length - 1) * TAB_WIDTH + TRACK_PADDING;
  const offset = useDerivedValue(() =>
    withSpring(activeIndex * TAB_WIDTH, spring),
  );
  // The spring overshoots, which would carry the thumb past the ends of the track.
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(offset.get(), -TRACK_PADDING, maxOffset) }],
  }));

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View role="tablist" style={styles.track}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
        {items.map((item, index) => (
          <Tab
            key={item.key}
            item={item}
            isActive={index === activeIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </View>
  );
}

type TabProps = { item: TabBarItem; isActive: boolean; onPress: () => void };

function Tab({ item, isActive, onPress }: TabProps) {
  const { label, icon, badgeCount = 0, testID } = item;
  const ariaLabel = useBadgeLabel(label, badgeCount);
  const color = isActive ? 'text' : 'textSecondary';

  return (
    <ScalingPressable
      role="tab"
      aria-label={ariaLabel}
      aria-selected={isActive}
      onPress={onPress}
      testID={testID}
      style={styles.tab}
    >
      <Icon icon={icon} color={color} size={sizes.iconLarge} />
      <Text
        variant="caption"
        color={color}
        weight={isActive ? 'semiBold' : 'medium'}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
      <Badge count={badgeCount} style={styles.badge} />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.tile + TRACK_PADDING,
    backgroundColor: colors.surfaceStrong,
    ...shadows.control,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    left: TRACK_PADDING,
    width: TAB_WIDTH,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
    ...shadows.thumb,
  },
  tab: {
    width: TAB_WIDTH,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  badge: { position: 'absolute', top: 2, left: 45 },
});
