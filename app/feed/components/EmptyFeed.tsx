import { SuggestedGroups } from '@/app/groups/components/SuggestedGroups';
import { useGroupList } from '@/app/groups/hooks/pagedLists';
import { EmptyState } from '@/components/EmptyState';

export function EmptyFeed() {
  const hasGroup = useGroupList({ filter: 'joined' }).items.length > 0;

  return (
    <>
      <EmptyState
        icon="account-group-outline"
        title={hasGroup ? 'No posts in your groups yet' : 'Join a group to see posts'}
        message={
          hasGroup
            ? 'Write the first one, or join another group.'
            : 'Groups are where drivers swap tips, warnings and work.'
        }
      />
      <SuggestedGroups />
    </>
  );
}
