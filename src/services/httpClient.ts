import { AxiosError, create, type AxiosInstance } from 'axios';

import type { ErrorResponse } from '../store/api/generated';
import type { ApiError } from '../types/apiError';
import type { AppDependencies } from '../types/dependencies';

export function createHttpClient({
  apiUrl,
  httpAdapter,
}: AppDependencies): AxiosInstance {
  return create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    // Reports a timeout as ETIMEDOUT; by default it shares ECONNABORTED with a dropped connection.
    transitional: { clarifyTimeoutError: true },
  });
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function convertToApiError({ code, response }: AxiosError): ApiError {
  if (response) {
    return {
      kind: 'response',
      status: response.status,
      body: isErrorResponse(response.data) ? response.data : null,
      retryAfterSeconds: Number(response.headers['retry-after']) || null,
    };
  }
  switch (code) {
    case AxiosError.ETIMEDOUT:
      return { kind: 'timeout' };
    case AxiosError.ERR_CANCELED:
      return { kind: 'cancelled' };
    default:
      return { kind: 'offline' };
  }
}

function isErrorResponse(data: unknown): data is ErrorResponse {
  return typeof data === 'object' && data !== null && 'code' in data;
}
