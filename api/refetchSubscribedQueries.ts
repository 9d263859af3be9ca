import type { AppThunk } from '@/store/types';

import { baseApi } from './baseApi';

interface QueryEndpoint {
  initiate: (args: unknown, options: { subscribe: false; forceRefetch: true }) => AppThunk;
}

/**
 * Refetches the queries that are in use. RTK Query's `refetchOnFocus` and `refetchOnReconnect` also
 * delete every unused entry, and those entries are the offline copy.
 */
export function refetchSubscribedQueries(): AppThunk {
  return (dispatch, getState) => {
    const endpoints: Record<string, QueryEndpoint> = baseApi.endpoints;
    const middlewareState = dispatch(baseApi.util.getMiddlewareState());

    for (const [cacheKey, entry] of Object.entries(getState().api.queries)) {
      const endpoint = entry?.endpointName && endpoints[entry.endpointName];
      if (endpoint && middlewareState?.getSubscriptionCount(cacheKey)) {
        dispatch(endpoint.initiate(entry.originalArgs, { subscribe: false, forceRefetch: true }));
      }
    }
  };
}
