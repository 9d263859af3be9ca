import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { api, useListFeedQuery, type FeedItem } from '@/api/generated';
import { useFeedList } from '@/app/groups/hooks/pagedLists';
import type { PagedResult } from '@/components/PagedList';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch } from '@/store/hooks';

const FEED_POLL_INTERVAL_MS = 45_000;

function getCreationTime(item: FeedItem | undefined): number {
  return item ? Date.parse(item.createdAt) : 0;
}

/** Whether `item` waits behind the "New posts" pill. The user's own posts never do. */
function isWithheld(item: FeedItem, cutoffTime: number, userId: string): boolean {
  return getCreationTime(item) > cutoffTime && item.groupPost?.author.id !== userId;
}

/**
 * The Feed without the items that arrived after it was first shown, so that a background refetch
 * does not move what the user is reading. `result.refresh` reveals them.
 */
export function useFeed(): { result: PagedResult<FeedItem>; hasNewItems: boolean } {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const isFocused = useIsFocused();
  const { isOffline } = useConnectivity();
  const list = useFeedList({});
  const newestQuery = useListFeedQuery(
    { limit: 1 },
    {
      pollingInterval: isFocused && !isOffline ? FEED_POLL_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    },
  );

  const [cutoffTime, setCutoffTime] = useState(0);
  const [wasRefreshing, setWasRefreshing] = useState(false);
  // With every loaded item past the cutoff, there is no reading position to keep.
  const isEveryItemNew = getCreationTime(list.items.at(-1)) > cutoffTime;
  if (isEveryItemNew || wasRefreshing !== list.isRefreshing) {
    setCutoffTime(getCreationTime(list.items[0]));
    setWasRefreshing(list.isRefreshing);
  }

  const items = useMemo(
    () => list.items.filter((item) => !isWithheld(item, cutoffTime, userId)),
    [list.items, cutoffTime, userId],
  );
  const hasUnfetchedItem = newestQuery.data?.items.some((item) =>
    isWithheld(item, cutoffTime, userId),
  );
  const isSettled = list.firstPage !== undefined && !list.isRefreshing;

  function refresh() {
    list.refresh();
    void newestQuery.refetch();
    // The queries of FeedHeader.
    dispatch(api.util.invalidateTags(['Stream', 'CallRoom']));
  }

  return {
    result: { ...list, items, refresh },
    hasNewItems: isSettled && (items.length < list.items.length || Boolean(hasUnfetchedItem)),
  };
}
