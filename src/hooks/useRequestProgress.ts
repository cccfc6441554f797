import { abortQuery, SLOW_REQUEST_MS } from '../store/api';
import { useAppDispatch } from '../store/hooks';
import { useCountdown } from './useCountdown';

export interface RequestState {
  isFetching: boolean;
  requestId?: string;
  startedTimeStamp?: number;
}

interface RequestProgress {
  isSlow: boolean;
  /** Await it before a retry, which would otherwise join the pending request. */
  abortRequest(): Promise<void>;
}

export function useRequestProgress({
  isFetching,
  requestId,
  startedTimeStamp = 0,
}: RequestState): RequestProgress {
  const dispatch = useAppDispatch();
  // A query hook reports `isFetching` one render before its request starts.
  const isPending = isFetching && requestId !== undefined;
  const secondsUntilSlow = useCountdown(
    isPending ? startedTimeStamp + SLOW_REQUEST_MS : 0,
  );
  return {
    isSlow: isPending && secondsUntilSlow === 0,
    abortRequest: () => dispatch(abortQuery(requestId)),
  };
}
