import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True if a piece's controls would wrap at their regular size. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
