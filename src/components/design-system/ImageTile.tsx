import { Image } from 'expo-image';
import {
  type ImageRequireSource,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  colors,
  motion,
  radius,
  type RadiusName,
  spacing,
  type SpacingName,
} from '../../theme';

type ImageTileProps = Pick<
  ViewStyle,
  'aspectRatio' | 'flex' | 'height' | 'width'
> & {
  /** An absolute URL or an entry of `images`. */
  source: string | ImageRequireSource | undefined;
  /** Without it, screen readers skip the image. */
  label?: string;
  radius?: RadiusName;
  padding?: SpacingName;
  /** For a returned or sold-out piece. */
  isDimmed?: boolean;
};

export function ImageTile({
  source,
  label = '',
  radius: radiusName = 'tile',
  padding = 'xs',
  isDimmed,
  ...dimensions
}: ImageTileProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      aria-hidden={!label}
      style={[
        styles.tile,
        dimensions,
        { padding: spacing[padding], borderRadius: radius[radiusName] },
      ]}
    >
      <Image
        source={source}
        // Clears the previous image when a list reuses the view.
        recyclingKey={String(source)}
        accessible={Boolean(label)}
        accessibilityLabel={label}
        cachePolicy="memory-disk"
        contentFit="contain"
        draggable={false}
        transition={isMotionReduced ? null : motion.content.duration}
        style={[styles.image, isDimmed && styles.dimmed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: colors.surface },
  image: { flex: 1 },
  dimmed: { opacity: 0.4 },
});
