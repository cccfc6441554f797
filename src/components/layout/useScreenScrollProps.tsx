import { use, useEffect, useRef, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { ScreenContext } from './ScreenContext';

/** Enables pull to refresh. The indicator shows until the returned promise settles. */
export type RefreshHandler = () => unknown;

type ScrollMetrics = {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
};

/**
 * Returns the props of a screen's vertical scroll container: padding, pull to refresh,
 * and the measurements behind the tab bar's divider. Spread them on a `FlashList`.
 */
export function useScreenScrollProps(onRefresh?: RefreshHandler) {
  const insets = useSafeAreaInsets();
  const { hasBottomBar, setHasContentBelow } = use(ScreenContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const metrics = useRef<ScrollMetrics>({
    offset: 0,
    viewportHeight: Infinity,
    contentHeight: 0,
  });
  const bottomInset = hasBottomBar ? 0 : insets.bottom;

  useEffect(() => () => setHasContentBelow(false), [setHasContentBelow]);

  function updateMetrics(change: Partial<ScrollMetrics>) {
    metrics.current = { ...metrics.current, ...change };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    setHasContentBelow(contentHeight - offset - viewportHeight > spacing.lg);
  }

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    contentContainerStyle: {
      paddingTop: spacing.md,
      paddingBottom: spacing.lg + bottomInset,
      paddingHorizontal: spacing.gutter,
    },
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onLayout: event =>
      updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
    onScroll: event =>
      updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.accent]}
        tintColor={colors.accent}
      />
    ),
  } satisfies ScrollViewProps;
}
