import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import Animated, {
  interpolate,
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '../../components/design-system';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { colors, radius, spacing } from '../../theme';
import { LOOK_ASPECT_RATIO } from './LookCard';
import { useFlickGesture } from './useFlickGesture';

const MAX_IMAGE_WIDTH_RATIO = 0.8;
/** Keeps the title and the start of the pieces in view on a short phone. */
const RESERVED_HEIGHT = 330;
const MIN_IMAGE_HEIGHT = 200;
const TOP_PADDING = spacing.xxxl;
const DOT_ROW_HEIGHT = spacing.xxl;
const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 20;
const DOT_COLORS = [colors.text, colors.borderStrong];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function useCarouselLayout(): { imageHeight: number; height: number } {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const imageHeight = Math.min(
    (window.width * MAX_IMAGE_WIDTH_RATIO) / LOOK_ASPECT_RATIO,
    Math.max(window.height - RESERVED_HEIGHT, MIN_IMAGE_HEIGHT),
  );
  return {
    imageHeight,
    height: insets.top + TOP_PADDING + imageHeight + DOT_ROW_HEIGHT,
  };
}

interface LookCarouselProps {
  title: string;
  /** Already in the image cache. It fills the first page until the larger image has loaded. */
  cardImage: string;
  images: string[] | undefined;
}

export function LookCarousel({
  title,
  cardImage,
  images = [cardImage],
}: LookCarouselProps) {
  const { t } = useTranslation();
  const getMediaUrl = useMediaUrl();
  const { width } = useWindowDimensions();
  const { height, imageHeight } = useCarouselLayout();
  const carouselRef = useRef<CarouselRef>(null);
  const configurePanGesture = useFlickGesture(carouselRef);
  const progress = useSharedValue(0);
  const [activeIndex, setActiveIndex] = useState(0);

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    if (event.nativeEvent.actionName === 'increment') {
      carouselRef.current?.next();
    } else {
      carouselRef.current?.prev();
    }
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('catalog.look.picturesLabel', { title })}
      aria-valuetext={t('catalog.look.picturePosition', {
        position: activeIndex + 1,
        total: images.length,
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      testID="look-carousel"
      style={[styles.container, { height }]}
    >
      <Carousel
        ref={carouselRef}
        data={images}
        progress={progress}
        // The default mode undoes a drag that ends at rest, and momentum can skip a page.
        snapMode="nearest"
        snapMomentum={0}
        overscrollEnabled={false}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setActiveIndex}
        style={{ width, height: imageHeight }}
        renderItem={({ item, index }) => (
          <Image
            source={getMediaUrl(item)}
            placeholder={index === 0 ? getMediaUrl(cardImage) : null}
            placeholderContentFit="contain"
            contentFit="contain"
            cachePolicy="memory-disk"
            accessibilityLabel=""
            draggable={false}
            testID="look-image"
            style={styles.image}
          />
        )}
      />
      <Row gap="tight" justify="center" style={styles.dots}>
        {images.length > 1 &&
          images.map((image, index) => (
            <Dot key={image} index={index} progress={progress} />
          ))}
      </Row>
    </View>
  );
}

interface DotProps {
  index: number;
  progress: SharedValue<number>;
}

function Dot({ index, progress }: DotProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = Math.min(Math.abs(progress.get() - index), 1);
    return {
      width: interpolate(distance, [0, 1], [ACTIVE_DOT_WIDTH, DOT_SIZE]),
      backgroundColor: interpolateColor(distance, [0, 1], DOT_COLORS),
    };
  });
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'flex-end',
    borderBottomLeftRadius: radius.overlay,
    borderBottomRightRadius: radius.overlay,
    backgroundColor: colors.surface,
  },
  image: { flex: 1 },
  dots: { height: DOT_ROW_HEIGHT, paddingBottom: spacing.sm },
  dot: { height: DOT_SIZE, borderRadius: radius.full },
});
