export const colors = {
  background: '#FFFFFF',
  surface: '#F5F0EA',
  surfaceStrong: '#EEE6DF',
  border: '#DBD1C6',
  borderStrong: '#948B82',
  text: '#1D1F23',
  textSecondary: '#5B5550',
  textMuted: '#6B645D',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#D9D2CA',
  scrim: 'rgba(38, 36, 33, 0.6)',
  cameraScrim: 'rgba(29, 31, 35, 0.78)',
  accent: '#B81D5B',
  accentSurface: '#FBEBF1',
  success: '#1B6142',
  successSurface: '#E4F2E9',
  warning: '#8A4200',
  warningSurface: '#FCF0DB',
  danger: '#B3261E',
  dangerSurface: '#FDEAE7',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceStrong' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;
