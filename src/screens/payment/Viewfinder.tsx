import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius } from '../../theme';

const MAX_SIZE = 264;
const CORNER_LENGTH = 48;
const CORNER_THICKNESS = 4;
const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/** The square to aim with. A wide border dims the rest of the camera preview, which keeps text legible. */
export function Viewfinder({ children }: { children?: ReactNode }) {
  const { height } = useWindowDimensions();
  // Not a box shadow, which Android draws only from version 9.
  const scrimStyle = {
    inset: -height,
    borderWidth: height,
    borderRadius: height + radius.overlay,
  };

  return (
    <View style={styles.frame}>
      <View style={[styles.scrim, scrimStyle]} />
      {CORNER_ROTATIONS.map(rotate => (
        <View
          key={rotate}
          style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
        >
          <View style={styles.corner} />
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: MAX_SIZE,
    aspectRatio: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scrim: {
    position: 'absolute',
    borderColor: colors.cameraScrim,
    pointerEvents: 'none',
    // Otherwise iOS draws the border into a bitmap of its full size.
    overflow: 'hidden',
  },
  corner: {
    width: CORNER_LENGTH,
    height: CORNER_LENGTH,
    borderTopLeftRadius: radius.overlay,
    borderTopWidth: CORNER_THICKNESS,
    borderLeftWidth: CORNER_THICKNESS,
    borderColor: colors.textInverse,
  },
});
