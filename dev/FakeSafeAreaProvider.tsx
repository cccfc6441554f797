import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const MIN_TALL_SCREEN_HEIGHT = 700;
const TALL_SCREEN_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SHORT_SCREEN_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Provides the insets of a phone of the window's height; a browser reports none. */
export function FakeSafeAreaProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const insets =
    height >= MIN_TALL_SCREEN_HEIGHT ? TALL_SCREEN_INSETS : SHORT_SCREEN_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
