import { useCallback, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import type {
  CarouselPanGesture,
  CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../../theme';

const MIN_FLICK_VELOCITY = 300;

/** Makes a short, fast swipe turn one page. The carousel itself handles one past the middle. */
export function useFlickGesture(
  carouselRef: RefObject<CarouselRef | null>,
): (gesture: CarouselPanGesture) => void {
  const { width } = useWindowDimensions();

  return useCallback(
    gesture => {
      const handleSwipeEnd = (distance: number, velocity: number) => {
        if (Math.abs(distance) >= width / 2) {
          return;
        }
        if (distance < 0 && velocity < -MIN_FLICK_VELOCITY) {
          carouselRef.current?.next();
        } else if (distance > 0 && velocity > MIN_FLICK_VELOCITY) {
          carouselRef.current?.prev();
        }
      };

      // The offset leaves vertical drags to the screen's scroll view.
      gesture
        .activeOffsetX([-spacing.sm, spacing.sm])
        .onEnd((event, isCompleted) => {
          'worklet';
          if (isCompleted) {
            scheduleOnRN(handleSwipeEnd, event.translationX, event.velocityX);
          }
        });
    },
    [carouselRef, width],
  );
}
