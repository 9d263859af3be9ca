import type { ScreenProps } from '@/app/navigation/types';
import { CardSkeleton } from '@/components/CardSkeleton';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';

import { GroupCard } from '../components/GroupCard';
import { SuggestedGroups } from '../components/SuggestedGroups';
import { useGroupList } from '../hooks/pagedLists';

/** Chooses the group for a shared job, then opens the post editor. */
export function ShareJobScreen({ route, navigation }: ScreenProps<'ShareJobToGroup'>) {
  const { jobId } = route.params;
  const groups = useGroupList({ filter: 'joined' });

  return (
    <Screen
      title="Share to a group"
      backIcon="close"
      dataLabel="groups"
      dataUpdatedAt={groups.updatedAt}
    >
      <PagedList
        result={groups}
        keyExtractor={(group) => group.id}
        renderItem={(group) => (
          <GroupCard
            group={group}
            onPress={() =>
              navigation.replace('GroupPostEditor', {
                groupId: group.id,
                groupName: group.name,
                jobId,
              })
            }
          />
        )}
        skeleton={<CardSkeleton lineCount={0} />}
        empty={
          <>
            <EmptyState
              icon="account-group-outline"
              title="Join a group to share this job"
              message="Its members will see the job in their Feed."
            />
            <SuggestedGroups />
          </>
        }
      />
    </Screen>
  );
}
