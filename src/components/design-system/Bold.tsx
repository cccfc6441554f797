import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { type ColorName, colors, fontFamilies } from '../../theme';

type BoldProps = { color?: ColorName; children: ReactNode };

/** An emphasised span that takes its size from the enclosing `Text`. */
export function Bold({ color = 'text', children }: BoldProps) {
  return (
    <NativeText
      style={{ color: colors[color], fontFamily: fontFamilies.semiBold }}
    >
      {children}
    </NativeText>
  );
}
