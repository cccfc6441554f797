import type { TextStyle } from 'react-native';

/** One family per weight, because fonts loaded at run time ignore `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

export const typography = {
  amount: {
    fontFamily: fontFamilies.bold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1.2,
  },
  display: {
    fontFamily: fontFamilies.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.9,
  },
  title: {
    fontFamily: fontFamilies.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 17,
    lineHeight: 24,
    letterSpacing: -0.25,
  },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.15,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const codeLetterSpacing = 3;

/** Layouts hold up to 200% text. iOS would otherwise enlarge it to more than 300%. */
export const maxFontScale = 2;
