import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** In a narrow window, controls that share a row shrink so that they do not wrap. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
