import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, use, useMemo, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme';
import { Divider, Text } from '../design-system';
import { useReportBottomBarHeight } from './BottomBarProvider';
import { Header, type HeaderProps } from './Header';
import { HeaderBar } from './HeaderBar';
import { ScreenContext } from './ScreenContext';

type ScreenLayoutProps = HeaderProps & {
  /** `tab` has a large title on the left and no back button. */
  variant?: 'stack' | 'tab' | 'dark';
  /** Replaces the standard header. With `null`, the content starts under the status bar. */
  header?: ReactNode;
  /** An `ActionBar`. One that needs the loaded data can be the last child instead. */
  footer?: ReactNode;
  testID?: string;
  children?: ReactNode;
};

export function ScreenLayout({
  variant = 'stack',
  header,
  footer,
  testID,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const [hasContentBelow, setHasContentBelow] = useState(false);
  useReportBottomBarHeight((tabBarHeight ?? 0) + actionBarHeight);

  const isDark = variant === 'dark';
  const hasTabBar = tabBarHeight !== undefined;
  const screenState = useMemo(
    () => ({
      isDark,
      hasTabBar,
      hasBottomBar: hasTabBar || actionBarHeight > 0,
      actionBarHeight,
      setActionBarHeight,
      setHasContentBelow,
    }),
    [isDark, hasTabBar, actionBarHeight],
  );
  const StandardHeader = variant === 'tab' ? TabHeader : Header;

  return (
    <ScreenContext value={screenState}>
      <View
        testID={testID}
        style={[
          styles.screen,
          isDark && styles.dark,
          header !== null && { paddingTop: insets.top },
        ]}
      >
        {isFocused && (
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        )}
        {header === undefined ? <StandardHeader {...headerProps} /> : header}
        <View style={styles.body}>{children}</View>
        {footer}
        {hasTabBar && hasContentBelow && actionBarHeight === 0 && (
          <View testID="tab-bar-divider" style={styles.tabBarDivider}>
            <Divider />
          </View>
        )}
      </View>
    </ScreenContext>
  );
}

function TabHeader({ title, right }: HeaderProps) {
  return (
    <HeaderBar>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {right}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  dark: { backgroundColor: colors.text },
  body: { flex: 1 },
  tabBarDivider: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
