import type { AppThunk } from '../types';
import { baseApi } from './baseApi';

/** Resolves when the query request with `requestId` is no longer pending. */
export function abortQuery(
  requestId: string | undefined,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = dispatch(baseApi.util.getRunningQueriesThunk()).find(
      query => query.requestId === requestId,
    );
    request?.abort();
    await request;
  };
}
