import { useGetGroupPostQuery, type GroupPost } from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { CardSkeleton } from '@/components/CardSkeleton';
import { PagedList } from '@/components/PagedList';
import { QueryView, getAccessibleData } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { formatCount } from '@/utils/text';

import { JoinButton } from '../components/JoinButton';
import { PostCard } from '../components/PostCard';
import { ReplyComposer } from '../components/ReplyComposer';
import { ReplyRow } from '../components/ReplyRow';
import { useReplyList } from '../hooks/pagedLists';

function renderFooter({ id, viewerRole, groupId, groupName }: GroupPost) {
  if (viewerRole) return <ReplyComposer postId={id} />;
  return <JoinButton groupId={groupId} groupName={groupName} label="Join the group to reply" />;
}

function formatReplyHeading(replyCount: number): string {
  if (replyCount === 0) return 'Replies';
  return formatCount(replyCount, 'reply', 'replies, newest first');
}

export function PostScreen({ route }: ScreenProps<'GroupPost'>) {
  const { postId } = route.params;
  const postQuery = useGetGroupPostQuery({ postId });
  const replies = useReplyList({ postId });
  const post = getAccessibleData(postQuery);

  function refreshAll() {
    void postQuery.refetch();
    replies.refresh();
  }

  return (
    <Screen
      title="Post"
      footer={post && renderFooter(post)}
      dataLabel="replies"
      dataUpdatedAt={replies.updatedAt}
    >
      <QueryView
        query={postQuery}
        isScrollable={false}
        notFound={{ title: "This post isn't available" }}
      >
        {(loadedPost) => (
          <PagedList
            result={{ ...replies, refresh: refreshAll }}
            keyExtractor={(reply) => reply.id}
            renderItem={(reply) => (
              <ReplyRow reply={reply} isGroupOwner={loadedPost.viewerRole === 'owner'} />
            )}
            header={
              <>
                <PostCard post={loadedPost} placement="detail" />
                <Section title={formatReplyHeading(loadedPost.replyCount)} />
              </>
            }
            skeleton={<CardSkeleton avatarShape="circle" lineCount={1} />}
            empty={<AppText color="textSecondary">No replies yet. Be the first.</AppText>}
          />
        )}
      </QueryView>
    </Screen>
  );
}
