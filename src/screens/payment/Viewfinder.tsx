import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius } from '../../theme';

const MAX_SIZE = 264;
const CORNER_LENGTH = 48;
const CORNER_THICKNESS = 4;
const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/** The square to aim with. Its shadow dims the rest of the camera preview, which keeps text legible. */
export function Viewfinder({ children }: { children?: ReactNode }) {
  const { height } = useWindowDimensions();
  const boxShadow = `0 0 0 ${height}px ${colors.cameraScrim}`;

  return (
    <View style={[styles.frame, { boxShadow }]}>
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
    borderRadius: radius.overlay,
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
