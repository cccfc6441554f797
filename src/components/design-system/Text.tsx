import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  codeLetterSpacing,
  type ColorName,
  colors,
  fontFamilies,
  type FontWeightName,
  maxFontScale,
  type TextVariant,
  typography,
} from '../../theme';

/** Large variants scale less, so that a long word or amount still fits one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.3,
  display: 1.4,
  title: 1.6,
};

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
  /** Widens the letter spacing, for payment and referral codes. */
  isCode?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isCode,
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        isCode && { letterSpacing: codeLetterSpacing },
        style,
      ]}
    />
  );
}
