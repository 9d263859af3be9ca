import type { Draft } from '@reduxjs/toolkit';
import type { SkipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo, useState } from 'react';

import type { PagedResult } from '@/components/PagedList/types';
import type { AppThunk, RootState } from '@/store/types';

import { baseApi } from './baseApi';
import type { RequestOptions } from './baseQuery';

interface Page {
  items: unknown[];
  nextCursor?: string;
}

interface ListEndpoint<Args, Response> {
  name: string;
  Types: { QueryArg: Args; ResultType: Response };
}

interface ListDefinition {
  query: (args: object) => RequestOptions;
  providesTags?: never[];
}

interface PagedQueryOptions {
  /** Pauses the query. Unlike `skipToken`, it keeps the loaded items. */
  skip?: boolean;
  pollingInterval?: number;
  refetchOnMountOrArgChange?: boolean;
}

/** Keeps a query's cache entry, and refetches it, as a mounted hook does. */
export interface QuerySubscription {
  refetch: () => unknown;
  unsubscribe: () => void;
}

function getDefinition(endpointName: string): ListDefinition {
  let definition: unknown;
  baseApi.enhanceEndpoints({
    endpoints: { [endpointName]: (current: unknown) => void (definition = current) },
  });
  return definition as ListDefinition;
}

/**
 * Returns a hook that pages through a generated list endpoint, with the endpoint's URL, arguments
 * and cache tags. Call it once per endpoint, at module level.
 */
export function createPagedQuery<Args extends { cursor?: string }, Response extends Page>(
  listEndpoint: ListEndpoint<Args, Response>,
) {
  type Item = Response['items'][number];

  const { query, providesTags } = getDefinition(listEndpoint.name);
  const endpointName = `${listEndpoint.name}Pages` as 'pages';
  const pagedApi = baseApi.injectEndpoints({
    // Fast Refresh evaluates the calling module again.
    overrideExisting: true,
    endpoints: (build) => ({
      [endpointName]: build.infiniteQuery<Page, object, string>({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => query({ ...queryArg, cursor: pageParam }),
        providesTags,
      }),
    }),
  });
  const { useInfiniteQuery } = pagedApi.endpoints[endpointName];

  function usePagedQuery(
    args: Omit<Args, 'cursor'> | SkipToken,
    options: PagedQueryOptions = {},
  ): PagedResult<Item, Response> {
    const result = useInfiniteQuery(args, options);
    const { isFetching, isUninitialized, hasNextPage, refetch, fetchNextPage } = result;
    const [isRefreshing, setIsRefreshing] = useState(false);

    // `data` would keep the previous arguments' rows while the new ones load.
    const pages = (options.skip ? result.data : result.currentData)?.pages as
      Response[] | undefined;
    const items = useMemo(() => pages?.flatMap((page): Item[] => page.items) ?? [], [pages]);

    const refresh = useCallback(() => {
      if (isUninitialized) return;
      setIsRefreshing(true);
      void refetch({ refetchCachedPages: false }).then(() => setIsRefreshing(false));
    }, [isUninitialized, refetch]);

    const fetchNextPageIfIdle = useCallback(() => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    }, [fetchNextPage, hasNextPage, isFetching]);

    return {
      items,
      firstPage: pages?.[0],
      isLoading: isFetching && !pages,
      isRefreshing,
      isFetchingNextPage: result.isFetchingNextPage,
      isNextPageError: result.isFetchNextPageError,
      error: result.isError ? result.error : undefined,
      updatedAt: result.fulfilledTimeStamp,
      refresh,
      fetchNextPage: fetchNextPageIfIdle,
    };
  }

  /** Applies `update` to the matching item in every cached list. */
  function patchItem(
    isMatch: (item: Item) => boolean,
    update: (item: Draft<Item>) => void,
  ): AppThunk {
    return (dispatch, getState) => {
      for (const args of pagedApi.util.selectCachedArgsForQuery(getState(), endpointName)) {
        dispatch(
          pagedApi.util.updateQueryData(endpointName, args, ({ pages }) => {
            const item = pages.flatMap((page) => page.items).find(isMatch);
            if (item) update(item as Draft<Item>);
          }),
        );
      }
    };
  }

  /** Returns the matching item of the most recently fetched list that has it. */
  function selectItem(state: RootState, isMatch: (item: Item) => boolean): Item | undefined {
    return pagedApi.util
      .selectCachedArgsForQuery(state, endpointName)
      .map((args) => pagedApi.endpoints[endpointName].select(args)(state))
      .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0))
      .flatMap(({ data }) => data?.pages.flatMap((page): Item[] => page.items) ?? [])
      .find(isMatch);
  }

  /** Fetches the first page without a component. */
  function subscribe(args: Omit<Args, 'cursor'>): AppThunk<QuerySubscription> {
    return pagedApi.endpoints[endpointName].initiate(args);
  }

  return Object.assign(usePagedQuery, { patchItem, selectItem, subscribe });
}
