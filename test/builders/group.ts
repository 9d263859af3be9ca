import type { FeedItem, GroupDetail, GroupPost, GroupReply, UserSummary } from '@/api/generated';

import { buildDriver } from './user';

export const otherDriver: UserSummary = {
  id: 'driver-2',
  role: 'driver',
  displayName: 'Tomasz Kowal',
  isVerified: false,
};

/** The signed-in driver of `renderScreen`, as an author or member. */
export const currentDriver: UserSummary = {
  ...otherDriver,
  id: buildDriver().id,
  displayName: buildDriver().displayName,
};

export function buildGroup(overrides: Partial<GroupDetail> = {}): GroupDetail {
  return {
    id: 'group-1',
    name: 'Night Shift',
    scope: 'global',
    description: 'For drivers on nights.',
    memberCount: 1204,
    viewerRole: 'member',
    ...overrides,
  };
}

export function buildGroupPost(overrides: Partial<GroupPost> = {}): GroupPost {
  return {
    id: 'post-1',
    groupId: 'group-1',
    groupName: 'Night Shift',
    viewerRole: 'member',
    author: otherDriver,
    body: 'The lorry park is full.',
    likeCount: 3,
    isLiked: false,
    replyCount: 0,
    createdAt: '2026-01-10T08:00:00Z',
    ...overrides,
  };
}

export function buildGroupReply(overrides: Partial<GroupReply> = {}): GroupReply {
  return {
    id: 'reply-1',
    author: otherDriver,
    body: 'Try the next exit.',
    createdAt: '2026-01-10T08:05:00Z',
    ...overrides,
  };
}

export function buildFeedPage(...posts: GroupPost[]): { items: FeedItem[] } {
  return {
    items: posts.map((post) => ({ id: post.id, createdAt: post.createdAt, groupPost: post })),
  };
}
