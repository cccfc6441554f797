import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const MIN_REGULAR_HEIGHT = 700;

/** In a window that is short for its text size, artwork shrinks so that the controls below it stay visible. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_REGULAR_HEIGHT;
}
