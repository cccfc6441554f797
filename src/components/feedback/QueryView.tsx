import { useEffect, useState, type ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { abortQuery, SLOW_REQUEST_MS } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import {
  isAbortError,
  isUnavailableError,
  OFFLINE_ERROR,
} from '../../utils/errors';
import { ErrorState, type ErrorStateText } from './ErrorState';
import { SlowBanner, SlowState } from './SlowState';

/** The result of a query hook or an infinite query hook. */
export interface QueryResult<Data> {
  /** Unlike `data`, this never holds the result of a previous argument. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  requestId?: string;
  refetch(): unknown;
}

interface QueryFallbackProps<Data> extends ErrorStateText {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  /** For one section of a screen: each state is a banner. */
  isInline?: boolean;
}

interface QueryViewProps<Data> extends QueryFallbackProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, also after a failed refetch, unless the server has withdrawn it. */
export function QueryView<Data>({ children, ...props }: QueryViewProps<Data>) {
  const { currentData, error } = props.query;
  if (currentData === undefined || isUnavailableError(error)) {
    return <QueryFallback {...props} />;
  }
  return children(currentData);
}

/** The offline, error, loading or slow state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton,
  ...stateProps
}: QueryFallbackProps<unknown>) {
  const { error, isFetching, requestId, refetch } = query;
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isSlow = useIsRequestSlow(requestId);

  async function restartQuery() {
    // `refetch` joins a pending request instead of starting a new one.
    await dispatch(abortQuery(requestId));
    refetch();
  }

  // A skipped query has no request to restart.
  if (requestId === undefined) {
    return skeleton;
  }
  if (!isOnline) {
    return (
      <ErrorState
        {...stateProps}
        error={OFFLINE_ERROR}
        isRetrying={isFetching && !isSlow}
        onRetry={restartQuery}
      />
    );
  }
  // An aborted request is about to be replaced by restartQuery.
  if (error && !isFetching && !isAbortError(error)) {
    return <ErrorState {...stateProps} error={error} onRetry={refetch} />;
  }
  const SlowNotice = stateProps.isInline ? SlowBanner : SlowState;
  return isSlow ? <SlowNotice onRetry={restartQuery} /> : skeleton;
}

function useIsRequestSlow(requestId: string | undefined): boolean {
  const [slowRequestId, setSlowRequestId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(
      () => setSlowRequestId(requestId),
      SLOW_REQUEST_MS,
    );
    return () => clearTimeout(timer);
  }, [requestId]);

  return requestId !== undefined && requestId === slowRequestId;
}
