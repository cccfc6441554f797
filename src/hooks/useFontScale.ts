import { useWindowDimensions } from 'react-native';

import { maxFontScale } from '../theme';

const MIN_LARGE_FONT_SCALE = 1.5;

/** Returns the factor by which body text is enlarged. Smaller text does not shrink a layout. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), maxFontScale);
}

/** With large text, rows become columns and decorative artwork is omitted. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
