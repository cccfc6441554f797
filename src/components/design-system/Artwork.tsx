import { Image } from 'expo-image';
import { type ImageRequireSource, StyleSheet, View } from 'react-native';

type ArtworkProps = { image: ImageRequireSource; size: number };

/** A square, decorative illustration from `images`. */
export function Artwork({ image, size }: ArtworkProps) {
  return (
    <View aria-hidden style={{ width: size, height: size, maxWidth: '100%' }}>
      <Image
        source={image}
        accessibilityLabel=""
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
