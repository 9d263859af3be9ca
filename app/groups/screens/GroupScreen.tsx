import { useGetGroupQuery, type GroupDetail } from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryView, getAccessibleData } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { GroupMenu } from '../components/GroupMenu';
import { GroupOverview } from '../components/GroupOverview';
import { JoinButton } from '../components/JoinButton';
import { PostCard } from '../components/PostCard';
import { usePostList } from '../hooks/pagedLists';

export function GroupScreen({ route, navigation }: ScreenProps<'Group'>) {
  const { groupId } = route.params;
  const groupQuery = useGetGroupQuery({ groupId });
  const posts = usePostList({ groupId });
  const group = getAccessibleData(groupQuery);

  function refreshAll() {
    void groupQuery.refetch();
    posts.refresh();
  }

  function renderMainAction({ name: groupName, viewerRole }: GroupDetail) {
    if (!viewerRole)
      return <JoinButton groupId={groupId} groupName={groupName} label="Join group" />;
    return (
      <Button
        label="Write a post"
        icon="pencil-outline"
        requiresConnection
        onPress={() => navigation.navigate('GroupPostEditor', { groupId, groupName })}
      />
    );
  }

  return (
    <Screen
      title="Group"
      actions={group && <GroupMenu group={group} />}
      footer={group && renderMainAction(group)}
      dataLabel="posts"
      dataUpdatedAt={posts.updatedAt}
    >
      <QueryView
        query={groupQuery}
        isScrollable={false}
        notFound={{ title: 'This group no longer exists' }}
      >
        {(loadedGroup) => (
          <PagedList
            result={{ ...posts, refresh: refreshAll }}
            keyExtractor={(post) => post.id}
            renderItem={(post) => <PostCard post={post} placement="group" />}
            header={<GroupOverview group={loadedGroup} />}
            skeleton={<CardSkeleton avatarShape="circle" />}
            empty={
              <EmptyState
                icon="forum-outline"
                title="No posts yet"
                message="Ask a question, warn others or share a job."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
