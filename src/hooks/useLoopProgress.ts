import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Returns a value that runs from 0 to 1 every `cycleMs`. With Reduce Motion it is constant. */
export function useLoopProgress(cycleMs: number): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withRepeat(
        withTiming(1, { duration: cycleMs, easing: Easing.linear }),
        -1,
      ),
    );
  }, [cycleMs, progress]);

  return progress;
}
