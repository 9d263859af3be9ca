import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { FeedItem } from '@/api/generated';
import { AccountButton } from '@/app/navigation/AccountButton';
import { NotificationBell } from '@/app/notifications/components/NotificationBell';
import { CardSkeleton } from '@/components/CardSkeleton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';

import { EmptyFeed } from '../components/EmptyFeed';
import { FeedHeader } from '../components/FeedHeader';
import { FeedRow } from '../components/FeedRow';
import { NewPostsPill } from '../components/NewPostsPill';
import { useFeed } from '../hooks/useFeed';

export function FeedScreen() {
  const { result, hasNewItems } = useFeed();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const isMotionReduced = useReducedMotion();
  useScrollToTop(listRef);

  function showNewItems() {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    result.refresh();
  }

  return (
    <Screen
      title="Feed"
      leading={<AccountButton />}
      actions={<NotificationBell />}
      dataLabel="posts"
      dataUpdatedAt={result.updatedAt}
    >
      <PagedList
        ref={listRef}
        result={result}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item.groupPost ? 'groupPost' : 'newsPost')}
        renderItem={(item) => <FeedRow item={item} />}
        header={<FeedHeader />}
        skeleton={<CardSkeleton avatarShape="circle" />}
        empty={<EmptyFeed />}
      />
      {hasNewItems && <NewPostsPill onPress={showNewItems} />}
    </Screen>
  );
}
