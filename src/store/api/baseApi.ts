import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';

import { buildAuthHeaders, convertToApiError } from '../../services/httpClient';
import type { ApiError } from '../../types/apiError';
import { apiReachabilityChanged } from '../connectivity';
import { selectToken, sessionEnded, type SessionState } from '../session';
import type { ThunkExtra } from '../types';

/** After this duration a mutation times out, and the screen of a query offers a retry. */
export const SLOW_REQUEST_MS = 15_000;
const QUERY_TIMEOUT_MS = 60_000;

interface RequestArguments extends Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params'
> {
  headers?: Record<string, string | null | undefined>;
  body?: unknown;
}

type RequestResult = { data: unknown; error?: undefined } | { error: ApiError };

async function sendRequest(
  httpClient: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<RequestResult> {
  try {
    return { data: (await httpClient.request(config)).data };
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    return { error: convertToApiError(error) };
  }
}

const baseQuery: BaseQueryFn<RequestArguments, unknown, ApiError> = async (
  { body, headers, ...request },
  { dispatch, extra, getState, signal, type },
) => {
  const getToken = () => selectToken(getState() as { session: SessionState });
  const token = getToken();
  const result = await sendRequest((extra as ThunkExtra).httpClient, {
    ...request,
    data: body,
    headers: { ...headers, ...buildAuthHeaders(token) },
    signal,
    timeout: type === 'mutation' ? SLOW_REQUEST_MS : QUERY_TIMEOUT_MS,
  });

  // A response for the previous account must not reach the cache of the next one.
  if (token !== null && token !== getToken()) {
    return { error: { kind: 'cancelled' } };
  }

  const { error } = result;
  if (!error || error.kind === 'response') {
    dispatch(apiReachabilityChanged(true));
  } else if (error.kind === 'offline') {
    dispatch(apiReachabilityChanged(false));
  }
  if (token !== null && error?.kind === 'response' && error.status === 401) {
    dispatch(sessionEnded());
  }
  return result;
};

export const baseApi = createApi({
  baseQuery,
  // The default postpones every refetch until no request is pending, so one slow request blocks all.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
