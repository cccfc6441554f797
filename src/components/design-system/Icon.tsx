import type { ComponentType } from 'react';
import { View } from 'react-native';

import { type ColorName, colors, sizes } from '../../theme';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconComponent = ComponentType<{
  color?: string;
  size?: number;
  strokeWidth?: number;
}>;

type IconProps = {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
};

export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  strokeWidth = sizes.iconStroke,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
