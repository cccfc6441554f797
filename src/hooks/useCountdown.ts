import { useCallback, useSyncExternalStore } from 'react';

import { MS_PER_SECOND } from '../utils/dates';

/** Shorter than a second, so that timer drift cannot skip a displayed value. */
const TICK_INTERVAL_MS = 250;

/**
 * Returns the whole seconds left until the epoch time `untilMs`, or 0 once it has passed.
 * It reads the clock on each tick, so it is correct after time in the background.
 */
export function useCountdown(untilMs: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= untilMs) {
          clearInterval(timer);
        }
        onTick();
      }, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [untilMs],
  );

  return useSyncExternalStore(subscribe, () =>
    Math.max(Math.ceil((untilMs - Date.now()) / MS_PER_SECOND), 0),
  );
}
