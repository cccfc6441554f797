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
  radius?: RadiusName;
  padding?: SpacingName;
  /** For a returned or sold-out piece. */
  isDimmed?: boolean;
};

/** Screen readers skip the image, because the text next to it names the item. */
export function ImageTile({
  source,
  radius: radiusName = 'tile',
  padding = 'xs',
  isDimmed,
  ...dimensions
}: ImageTileProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      aria-hidden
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
        accessibilityLabel=""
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
