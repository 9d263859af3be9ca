import { useGetGroupQuery } from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { CardSkeleton } from '@/components/CardSkeleton';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { MemberCard } from '../components/MemberCard';
import { useMemberList } from '../hooks/pagedLists';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>) {
  const { groupId } = route.params;
  const groupQuery = useGetGroupQuery({ groupId });
  const members = useMemberList({ groupId });

  return (
    <Screen
      title="Members"
      subtitle={groupQuery.currentData?.name}
      dataLabel="members"
      dataUpdatedAt={members.updatedAt}
    >
      <QueryView query={groupQuery} isScrollable={false}>
        {(group) => (
          <PagedList
            result={members}
            keyExtractor={(member) => member.user.id}
            renderItem={(member) => <MemberCard group={group} member={member} />}
            skeleton={<CardSkeleton avatarShape="circle" lineCount={0} />}
            empty={
              <EmptyState
                icon="account-multiple-outline"
                title="No members to show"
                message="Drivers appear here when they join."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
