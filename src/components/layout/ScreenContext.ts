import { createContext } from 'react';

type ScreenState = {
  isDark: boolean;
  hasTabBar: boolean;
  /** The tab bar or an `ActionBar` covers the bottom inset. */
  hasBottomBar: boolean;
  /** Includes the bottom inset; 0 without an `ActionBar`. */
  actionBarHeight: number;
  setActionBarHeight: (height: number) => void;
  setHasContentBelow: (hasContentBelow: boolean) => void;
};

/** Connects a `ScreenLayout` to the scroll container and the `ActionBar` inside it. */
export const ScreenContext = createContext<ScreenState>({
  isDark: false,
  hasTabBar: false,
  hasBottomBar: false,
  actionBarHeight: 0,
  setActionBarHeight: () => {},
  setHasContentBelow: () => {},
});
