import { useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { flushMarkQueue } from '../../store/markSync';

interface RequestState {
  isLoading: boolean;
  error?: unknown;
}

/**
 * Wraps a request that depends on the marks. `send` waits until the server has every mark.
 * If one is refused, it skips the request, because the trial is not as the rider saw it.
 */
export function useRequestAfterMarks(
  sendRequest: () => Promise<unknown>,
): RequestState & { send(): Promise<void> } {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RequestState>({ isLoading: false });

  async function send() {
    setState({ isLoading: true });
    try {
      const { hasRefusal } = await dispatch(flushMarkQueue());
      if (!hasRefusal) {
        await sendRequest();
      }
      setState({ isLoading: false });
    } catch (error) {
      setState({ isLoading: false, error });
    }
  }

  return { ...state, send };
}
