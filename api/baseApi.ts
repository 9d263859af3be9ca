import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { baseQuery } from './baseQuery';

const secondsPerDay = 24 * 60 * 60;

/** A query that mounts refetches an entry of at least this age. */
export const staleAfterSeconds = 30;

/** The API without endpoints. The generated code and `createPagedQuery` inject theirs. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery,
  endpoints: () => ({}),
  // Unused entries are the offline copy, so they outlive their screens and refetch when stale.
  keepUnusedDataFor: secondsPerDay,
  refetchOnMountOrArgChange: staleAfterSeconds,
  extractRehydrationInfo(action, { reducerPath }) {
    if (action.type !== REHYDRATE || action.key !== reducerPath || !action.payload)
      return undefined;
    // The cache's state type derives from this call, so it cannot be named here.
    return { mutations: {}, ...action.payload } as never;
  },
});
