import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SkeletonGroup } from '@/components/CardSkeleton';
import { LoadFailure, LoadFailureNotice } from '@/components/LoadFailure';
import { PullToRefresh } from '@/components/PullToRefresh';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import type { PagedResult } from './types';

export type { PagedResult };

const SKELETON_COUNT = 4;

type PagedListProps<Item> = Pick<FlashListProps<Item>, 'getItemType' | 'extraData'> & {
  ref?: Ref<FlashListRef<Item>>;
  result: PagedResult<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  keyExtractor: (item: Item) => string;
  /** Shown when the list loaded and has no items; usually an EmptyState. */
  empty: ReactNode;
  /** Scrolls with the list, and stays in every state. */
  header?: ReactNode;
  /** The placeholder of one item. Defaults to CardSkeleton. */
  skeleton?: ReactNode;
};

/** A list with page padding and every state of a paged query. */
export function PagedList<Item>({
  result,
  renderItem,
  empty,
  header,
  skeleton,
  ...listProps
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const { items, error, isNextPageError, isFetchingNextPage, refresh, fetchNextPage } = result;
  const hasLoaded = result.firstPage !== undefined;
  const hasRefreshFailed = hasLoaded && Boolean(error) && !isNextPageError;

  function renderPlaceholder() {
    if (hasLoaded) return empty;
    if (error && !result.isLoading) {
      return <LoadFailure error={error} onRetry={refresh} isRetrying={result.isRefreshing} />;
    }
    return <SkeletonGroup count={SKELETON_COUNT}>{skeleton}</SkeletonGroup>;
  }

  function renderFooter() {
    if (isFetchingNextPage) {
      return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
    }
    if (isNextPageError) {
      return <LoadFailureNotice message="Couldn't load more." onRetry={fetchNextPage} />;
    }
    return null;
  }

  function handleEndReached() {
    if (items.length > 0 && !isFetchingNextPage) fetchNextPage();
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <View style={[styles.header, (Boolean(header) || hasRefreshFailed) && styles.item]}>
          {header}
          {hasRefreshFailed && (
            <LoadFailureNotice message="Couldn't refresh this list." onRetry={refresh} />
          )}
        </View>
      }
      ListEmptyComponent={<View style={styles.placeholder}>{renderPlaceholder()}</View>}
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      refreshControl={<PullToRefresh refreshing={result.isRefreshing} onRefresh={refresh} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      // By default FlashList holds its position, which hides items that are added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg },
  item: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  placeholder: { gap: spacing.md, paddingHorizontal: spacing.page },
  footer: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
});
