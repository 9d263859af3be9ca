import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import type { QuerySubscription } from '@/api/pagedQuery';
import { useAppDispatch } from '@/store/hooks';

import type { ListPrefetch } from './types';

/** Leaves a weak connection to the first screen's requests. */
export const PREFETCH_DELAY_MS = 3000;

type TabPrefetcherProps = {
  navigation: BottomTabBarProps['descriptors'][string]['navigation'];
  prefetchList: ListPrefetch;
};

/**
 * Keeps the first page of an unvisited tab in the offline cache. It stays subscribed until the first
 * visit, because an invalidation deletes a cache entry that has no subscriber.
 */
export function TabPrefetcher({ navigation, prefetchList }: TabPrefetcherProps) {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (navigation.isFocused()) return undefined;

    let subscription: QuerySubscription | undefined;
    const timeoutId = setTimeout(
      () => (subscription = dispatch(prefetchList())),
      PREFETCH_DELAY_MS,
    );
    const removeFocusListener = navigation.addListener('focus', () => {
      subscription?.refetch();
      stopPrefetch();
    });

    function stopPrefetch() {
      clearTimeout(timeoutId);
      removeFocusListener();
      subscription?.unsubscribe();
    }
    return stopPrefetch;
  }, [dispatch, navigation, prefetchList]);

  return null;
}
