import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

interface RefetchableQuery {
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/**
 * Refetches a result that is at least `maxAgeMs` old when the screen gets the focus. A tab stays
 * mounted, and RTK Query's `refetchOnFocus` covers only the app's return from the background.
 */
export function useRefetchOnFocus(
  { fulfilledTimeStamp = 0, refetch }: RefetchableQuery,
  maxAgeMs = 0,
): void {
  const isFocused = useIsFocused();
  const refetchIfStale = useEffectEvent(() => {
    if (Date.now() - fulfilledTimeStamp >= maxAgeMs) {
      refetch();
    }
  });

  useEffect(() => {
    if (isFocused) {
      refetchIfStale();
    }
  }, [isFocused]);
}
