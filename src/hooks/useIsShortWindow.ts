import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useFontScale';

const MIN_REGULAR_HEIGHT = 700;

/** In a short window, artwork shrinks so that the controls below it stay visible. Large text makes any window short. */
export function useIsShortWindow(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_REGULAR_HEIGHT;
}
