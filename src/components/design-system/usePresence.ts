import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useSharedValue,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';

/** iOS dismisses a Modal's view controller asynchronously after React unmounts it. */
const NATIVE_DISMISSAL_MS = 50;

type Timing = WithTimingConfig & { duration: number };

type PresenceOptions = {
  isVisible: boolean;
  enter: Timing;
  exit: Timing;
  onEntered?: () => void;
  /** Called once the view has left the screen. */
  onExited?: () => void;
};

/** Animates `progress` between 0 and 1, and keeps `isMounted` true until the exit has finished. */
export function usePresence({
  isVisible,
  enter,
  exit,
  onEntered,
  onExited,
}: PresenceOptions) {
  const [isMounted, setIsMounted] = useState(isVisible);
  const hasEntered = useRef(false);
  const progress = useSharedValue(0);
  const handleEntered = useEffectEvent(() => onEntered?.());
  const handleExited = useEffectEvent(() => onExited?.());

  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isVisible) {
      hasEntered.current = true;
      progress.set(withTiming(1, enter));
      const timer = setTimeout(() => handleEntered(), enter.duration);
      return () => clearTimeout(timer);
    }
    if (!hasEntered.current) {
      return;
    }

    progress.set(withTiming(0, exit));
    let timer = setTimeout(() => {
      setIsMounted(false);
      timer = setTimeout(() => handleExited(), NATIVE_DISMISSAL_MS);
    }, exit.duration);
    return () => clearTimeout(timer);
  }, [isVisible, enter, exit, progress]);

  return { isMounted, progress };
}
