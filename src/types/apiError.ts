import type { ErrorResponse } from '../store/api/generated';

export interface ResponseError {
  kind: 'response';
  status: number;
  /** Null when the response is not in the API's error format, such as a proxy's 502 page. */
  body: ErrorResponse | null;
  retryAfterSeconds: number | null;
}

/** `cancelled` means that the request was aborted, or that its session ended before the response. */
export interface TransportError {
  kind: 'offline' | 'timeout' | 'cancelled';
}

export type ApiError = ResponseError | TransportError;
