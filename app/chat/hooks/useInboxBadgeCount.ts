import { useGetInboxCountsQuery } from '@/api/generated';

/** Returns the number of unread messages plus unanswered connection requests. */
export function useInboxBadgeCount(): number | undefined {
  const { data: counts } = useGetInboxCountsQuery();
  return (counts && counts.unreadCount + counts.requestCount) || undefined;
}
