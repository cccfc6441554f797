export * from './ActionBar';
export { BottomBarProvider, useBottomBarHeight } from './BottomBarProvider';
export * from './Header';
export * from './HeaderBar';
export * from './HorizontalScroll';
export * from './ScreenContent';
export * from './ScreenHeading';
export * from './ScreenLayout';
export * from './useScreenScrollProps';
