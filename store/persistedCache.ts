import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

import { baseApi, staleAfterSeconds } from '@/api/baseApi';

import { createPersistedReducer } from './persistence';

type CacheState = ReturnType<typeof baseApi.reducer>;
type Queries = CacheState['queries'];
type QueryEntry = NonNullable<Queries[string]>;

// With the tag index, these keep the stored value under 1 MB.
const maxTotalBytes = 700_000;
const maxEntryCount = 150;

const confidentialFieldPattern = /"(licenceNumber|number|playlistUrl|token|\w+Token)":/;

function keepFirstPage(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pageParams' in data)) return data;
  const { pages, pageParams } = data as { pages: unknown[]; pageParams: unknown[] };
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** An entry whose refetch failed or is running still holds its last good data. */
function createStoredEntry(entry: QueryEntry): QueryEntry {
  const { endpointName, requestId, originalArgs, startedTimeStamp, fulfilledTimeStamp } = entry;
  return {
    status: QueryStatus.fulfilled,
    data: keepFirstPage(entry.data),
    endpointName,
    requestId,
    originalArgs,
    startedTimeStamp,
    fulfilledTimeStamp,
  } as QueryEntry;
}

/** Memoized, because every request changes the cache and leaves most of its entries as they are. */
const measureEntry = weakMapMemoize((entry: QueryEntry, cacheKey: string) => {
  const storedEntry = createStoredEntry(entry);
  const json = JSON.stringify([cacheKey, storedEntry]);
  // redux-persist serializes twice, which escapes every quote.
  const byteCount = new TextEncoder().encode(JSON.stringify(json)).length;
  return { storedEntry, byteCount, isConfidential: confidentialFieldPattern.test(json) };
});

/** Returns the newest entries that fit the limits and hold no licence number or token. */
const selectStoredQueries = lruMemoize((queries: Queries): Queries => {
  const newestEntries = Object.entries(queries)
    .filter((pair): pair is [string, QueryEntry] => pair[1]?.data !== undefined)
    .sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .slice(0, maxEntryCount);

  const storedQueries: Queries = {};
  let remainingBytes = maxTotalBytes;
  for (const [cacheKey, entry] of newestEntries) {
    const { storedEntry, byteCount, isConfidential } = measureEntry(entry, cacheKey);
    if (byteCount > remainingBytes || isConfidential) continue;
    storedQueries[cacheKey] = storedEntry;
    remainingBytes -= byteCount;
  }
  return storedQueries;
});

/** Returns the tag index of the stored entries, so that a write invalidates them after a restart. */
function selectStoredTags({ provided, queries }: CacheState): CacheState['provided'] {
  const storedQueries = selectStoredQueries(queries);
  const isStored = (cacheKey: string) => cacheKey in storedQueries;
  const tags: Record<string, Record<string, string[]>> = provided.tags;
  return {
    tags: mapValues(tags, (keysById) => mapValues(keysById, (keys) => keys.filter(isStored))),
    keys: Object.fromEntries(Object.entries(provided.keys).filter(([key]) => isStored(key))),
  };
}

function mapValues<Input, Output>(record: Record<string, Input>, map: (value: Input) => Output) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, map(value)]));
}

/** The app may have stopped between a write and its refetch, so no restored entry is fresh. */
function markStale(queries: Record<string, QueryEntry>) {
  const staleTime = Date.now() - staleAfterSeconds * 1000;
  return mapValues(queries, (entry) => ({
    ...entry,
    fulfilledTimeStamp: Math.min(entry.fulfilledTimeStamp ?? 0, staleTime),
  }));
}

const cacheTransform = createTransform<unknown, unknown, CacheState>(
  (_value, key, state) =>
    key === 'queries' ? selectStoredQueries(state.queries) : selectStoredTags(state),
  (value, key) => (key === 'queries' ? markStale(value as Record<string, QueryEntry>) : value),
);

export const persistedCacheReducer = createPersistedReducer(baseApi.reducerPath, baseApi.reducer, {
  whitelist: ['queries', 'provided'],
  transforms: [cacheTransform],
  // `extractRehydrationInfo` in baseApi merges the stored entries.
  stateReconciler: false,
  throttle: 250,
});
