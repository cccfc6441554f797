import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import {
  colors,
  radius,
  type RadiusName,
  sizes,
  spacing,
  type SpacingName,
} from '../../theme';
import { ScalingPressable } from './ScalingPressable';

const VARIANT_STYLES = {
  cream: { backgroundColor: colors.surface },
  white: { backgroundColor: colors.background },
  dark: { backgroundColor: colors.text },
  accent: { backgroundColor: colors.accentSurface },
  success: { backgroundColor: colors.successSurface },
  outlined: { borderWidth: sizes.border, borderColor: colors.border },
  selected: { borderWidth: sizes.borderThick, borderColor: colors.text },
} satisfies Record<string, ViewStyle>;

type CardProps = {
  variant?: keyof typeof VARIANT_STYLES;
  padding?: SpacingName;
  gap?: SpacingName;
  radius?: RadiusName;
  align?: ViewStyle['alignItems'];
  flex?: number;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

export function Card({
  variant = 'cream',
  padding = 'lg',
  gap = 'none',
  radius: radiusName = 'card',
  align,
  flex,
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const variantStyle: ViewStyle = VARIANT_STYLES[variant];
  const cardStyle = [
    variantStyle,
    {
      flex,
      alignItems: align,
      gap: spacing[gap],
      padding: Math.max(spacing[padding] - (variantStyle.borderWidth ?? 0), 0),
      borderRadius: radius[radiusName],
    },
    style,
  ];

  return onPress ? (
    <ScalingPressable
      {...viewProps}
      onPress={() => onPress()}
      style={cardStyle}
    />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}
