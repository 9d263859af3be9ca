import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GroupPost } from '@/api/generated';
import { getThumbnailUrl } from '@/app/media/imageUrl';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PressableArea } from '@/components/PressableArea';
import { RemoteImage } from '@/components/RemoteImage';
import { radii, spacing } from '@/constants/spacing';
import { formatRelativeTime } from '@/utils/dates';

import { groupMessagesByCode } from '../groupText';
import { AuthorRow } from './AuthorRow';
import { PostActionBar } from './PostActionBar';
import { PostMenu } from './PostMenu';
import { SharedJobCard } from './SharedJobCard';

const PREVIEW_LINE_COUNT = 8;

type PostCardProps = {
  post: GroupPost;
  /** `detail` shows the whole text and image. The two lists show a preview that opens it. */
  placement: 'feed' | 'group' | 'detail';
};

/** Memoized, so that a like re-renders only the post that it changes. */
export const PostCard = memo(function PostCard({ post, placement }: PostCardProps) {
  const navigation = useNavigation();
  const { job } = post;
  const isDetail = placement === 'detail';
  const openPost = () => navigation.navigate('GroupPost', { postId: post.id });
  const time = formatRelativeTime(post.createdAt);

  function renderContent() {
    if (!post.body && !post.imageUrl) return null;
    const content = (
      <View style={styles.content}>
        {post.body !== '' && (
          <AppText selectable={isDetail} numberOfLines={isDetail ? undefined : PREVIEW_LINE_COUNT}>
            {post.body}
          </AppText>
        )}
        {post.imageUrl && (
          <RemoteImage
            url={isDetail ? post.imageUrl : getThumbnailUrl(post.imageUrl)}
            label={`Photo by ${post.author.displayName}`}
            contentFit={isDetail ? 'contain' : 'cover'}
            style={[styles.image, isDetail && styles.fullImage]}
          />
        )}
      </View>
    );
    return isDetail ? content : <PressableArea onPress={openPost}>{content}</PressableArea>;
  }

  return (
    <Card>
      <AuthorRow
        author={post.author}
        groupName={placement === 'group' ? undefined : post.groupName}
        caption={post.isEdited ? `${time} · Edited` : time}
        menu={
          <PostMenu
            // A recycled row must not keep another post's open sheet.
            key={post.id}
            post={post}
            hasGroupLink={placement !== 'group'}
            onDeleted={isDetail ? () => navigation.goBack() : undefined}
          />
        }
      />
      {renderContent()}
      {job && (
        <SharedJobCard
          job={job}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      )}
      {post.jobId && !job && (
        <Notice
          tone="neutral"
          icon="briefcase-off-outline"
          message={groupMessagesByCode.job_unavailable}
        />
      )}
      <PostActionBar post={post} onOpenReplies={isDetail ? undefined : openPost} />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  image: { width: '100%', aspectRatio: 16 / 10, borderRadius: radii.input },
  fullImage: { aspectRatio: 1 },
});
