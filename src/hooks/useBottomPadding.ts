import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Returns the distance from the bottom edge of the window to the lowest control. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.gutter);
}
