import { retry, type BaseQueryFn } from '@reduxjs/toolkit/query';

import { api, type EndStreamApiArg, type StreamState } from '@/api/generated';
import { getErrorCode, type Problem } from '@/api/problem';

// The default backoff spreads these over about 45 s, after which the server ends a silent stream.
const MAX_RETRY_COUNT = 8;
const retryableCodes = new Set<unknown>(['offline', 'network_error', 'timeout', 'unavailable']);

const sendEndRequest: BaseQueryFn<EndStreamApiArg, StreamState, Problem> = async (
  request,
  { dispatch },
) => {
  const result = await dispatch(api.endpoints.endStream.initiate(request, { track: false }));
  return result.data ? { data: result.data } : { error: result.error as Problem };
};

/** `endStream`, which is idempotent, with retries that continue after its screen has closed. */
export const { useEndStreamWithRetryMutation } = api.injectEndpoints({
  // Fast Refresh evaluates this module again.
  overrideExisting: true,
  endpoints: (build) => ({
    endStreamWithRetry: build.mutation<StreamState, EndStreamApiArg>({
      queryFn: retry(sendEndRequest, {
        retryCondition: (error, _request, { attempt }) =>
          attempt <= MAX_RETRY_COUNT && retryableCodes.has(getErrorCode(error)),
      }),
    }),
  }),
});
