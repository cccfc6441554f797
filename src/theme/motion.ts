import { Easing } from 'react-native-reanimated';

/**
 * Configurations for `withSpring` and `withTiming`. Reanimated skips to the end
 * state when the system's Reduce Motion setting is on.
 */
export const motion = {
  pressScale: 0.97,
  pressSpring: { stiffness: 300, damping: 35, mass: 1 },
  bounceSpring: { stiffness: 320, damping: 16, mass: 1 },
  selection: { duration: 120 },
  content: { duration: 250 },
  dialog: { duration: 250 },
  snackbar: { duration: 200 },
  snackbarVisibleMs: 4000,
  sheetOpen: { duration: 350, easing: Easing.bezier(0, 0, 0, 1) },
  sheetClose: { duration: 250, easing: Easing.bezier(0.4, 0, 1, 1) },
  loadingCycleMs: 900,
  skeletonCycleMs: 1400,
} as const;
