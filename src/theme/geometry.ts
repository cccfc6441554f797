export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** Between a field and its label or hint, and between date tiles. */
  tight: 6,
  /** Between content and the left and right edges of the screen. */
  gutter: 16,
} as const;

export type SpacingName = keyof typeof spacing;

export const radius = {
  control: 12,
  tile: 16,
  card: 20,
  overlay: 24,
  full: 999,
} as const;

export type RadiusName = keyof typeof radius;

/** Heights are minimums, so that text can scale and wrap. */
export const sizes = {
  touchTarget: 44,
  header: 60,
  button: 56,
  field: 54,
  row: 56,
  thumbnail: { width: 56, height: 64 },
  iconSmall: 16,
  iconMedium: 18,
  icon: 20,
  iconLarge: 22,
  iconExtraLarge: 36,
  iconStroke: 1.75,
  border: 1,
  borderMedium: 1.5,
  borderThick: 2,
} as const;

export const shadows = {
  control: { boxShadow: '0 4px 16px rgba(91, 68, 40, 0.14)' },
  overlay: { boxShadow: '0 8px 28px rgba(61, 44, 24, 0.2)' },
  thumb: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' },
} as const;
