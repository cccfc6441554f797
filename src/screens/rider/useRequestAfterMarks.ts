import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch } from '../../store/hooks';
import { flushMarkQueue } from '../../store/markSync';
import { isOfflineError } from '../../utils/errors';

interface RequestAfterMarks {
  /** Omits a connection failure, which the OfflineBanner explains. */
  error: unknown;
  buttonProps: { isDisabled: boolean; isLoading: boolean; onPress(): void };
}

/**
 * Wraps a request that depends on the marks. The request waits until the server has every mark.
 * If one is refused, it is skipped, because the trial is not as the rider saw it.
 */
export function useRequestAfterMarks(
  sendRequest: () => Promise<unknown>,
): RequestAfterMarks {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<unknown>();

  async function handlePress() {
    setIsLoading(true);
    setError(undefined);
    try {
      const { hasRefusal } = await dispatch(flushMarkQueue());
      if (!hasRefusal) {
        await sendRequest();
      }
    } catch (requestError) {
      setError(isOfflineError(requestError) ? undefined : requestError);
    }
    setIsLoading(false);
  }

  return {
    error,
    buttonProps: { isDisabled: !isOnline, isLoading, onPress: handlePress },
  };
}
