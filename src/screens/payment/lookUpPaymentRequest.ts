import {
  api,
  SLOW_REQUEST_MS,
  type GetPaymentRequestApiArg,
  type GetPaymentRequestByCodeApiArg,
  type PaymentRequestResponse,
} from '../../store/api';
import type { AppThunk } from '../../store/types';
import type { ApiError } from '../../types/apiError';
import { isAbortError } from '../../utils/errors';

const TIMEOUT_ERROR: ApiError = { kind: 'timeout' };

/** A subscribed query would repeat on reconnection, and each failed lookup counts toward the rate limit. */
const LOOKUP_OPTIONS = { forceRefetch: true, subscribe: false };

/** Fetches the request behind a scanned id or a typed code. Rejects with an ApiError. */
export function lookUpPaymentRequest(
  key: GetPaymentRequestApiArg | GetPaymentRequestByCodeApiArg,
): AppThunk<Promise<PaymentRequestResponse>> {
  const { getPaymentRequest, getPaymentRequestByCode } = api.endpoints;

  return async dispatch => {
    const query =
      'code' in key
        ? dispatch(getPaymentRequestByCode.initiate(key, LOOKUP_OPTIONS))
        : dispatch(getPaymentRequest.initiate(key, LOOKUP_OPTIONS));
    const timer = setTimeout(query.abort, SLOW_REQUEST_MS);
    try {
      return await query.unwrap();
    } catch (error) {
      throw isAbortError(error) ? TIMEOUT_ERROR : error;
    } finally {
      clearTimeout(timer);
    }
  };
}
