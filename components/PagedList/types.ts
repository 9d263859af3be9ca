/** The state of a cursor-paged query. `Page` is the response type of one page. */
export type PagedResult<Item, Page = unknown> = {
  items: Item[];
  /** Undefined until the first page has loaded or been restored from the cache. */
  firstPage: Page | undefined;
  /** The first page is loading and there is nothing to show. */
  isLoading: boolean;
  /** A `refresh` call is in progress. */
  isRefreshing: boolean;
  isFetchingNextPage: boolean;
  /** The failure of the latest request. */
  error: unknown;
  /** `error` came from `fetchNextPage`. */
  isNextPageError?: boolean;
  /** When the items were fetched, in milliseconds since the epoch. */
  updatedAt: number | undefined;
  refresh: () => void;
  /** Does nothing after the last page. */
  fetchNextPage: () => void;
};
