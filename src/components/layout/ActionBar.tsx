import { type ReactNode, use, useEffect } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { colors, sizes, spacing } from '../../theme';
import { TotalRow, type TotalRowProps } from '../design-system';
import { ScreenContext } from './ScreenContext';

/** A taller bar scrolls. With large text, a banner could otherwise push its button off the screen. */
const MAX_HEIGHT_RATIO = 0.6;

type ActionBarProps = {
  total?: TotalRowProps;
  hasDivider?: boolean;
  /** Stacked vertically. Put two buttons in a `ButtonRow` to show them side by side. */
  children?: ReactNode;
};

/** Pinned to the bottom of a `ScreenLayout`, above the keyboard or the tab bar. */
export function ActionBar({
  total,
  hasDivider = true,
  children,
}: ActionBarProps) {
  const { isDark, hasTabBar, setActionBarHeight } = use(ScreenContext);
  const bottomPadding = useBottomPadding();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  useEffect(() => () => setActionBarHeight(0), [setActionBarHeight]);

  return (
    <KeyboardStickyView
      enabled={!hasTabBar}
      offset={{ opened: bottomPadding - spacing.md }}
    >
      <View
        onLayout={event => setActionBarHeight(event.nativeEvent.layout.height)}
        testID="action-bar"
        style={[
          !isDark && styles.light,
          !isDark && hasDivider && styles.divider,
          !hasTabBar && { paddingBottom: bottomPadding },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.scroll, { maxHeight }]}
          contentContainerStyle={styles.content}
        >
          {total && <TotalRow {...total} />}
          {children}
        </ScrollView>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  light: { backgroundColor: colors.background },
  divider: {
    borderTopWidth: sizes.border,
    borderTopColor: colors.surfaceStrong,
  },
});
