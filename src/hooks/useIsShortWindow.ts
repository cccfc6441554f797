import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** In a short window, artwork shrinks so that the controls below it stay visible. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
