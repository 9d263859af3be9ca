import { memo } from 'react';

import type { FeedItem } from '@/api/generated';
import { NewsPostCard } from '@/app/business/components/NewsPostCard';
import { PostCard } from '@/app/groups/components/PostCard';

export const FeedRow = memo(function FeedRow({ item }: { item: FeedItem }) {
  if (item.groupPost) return <PostCard post={item.groupPost} placement="feed" />;
  return item.newsPost ? (
    <NewsPostCard post={item.newsPost} openJobCount={item.openJobCount} />
  ) : null;
});
