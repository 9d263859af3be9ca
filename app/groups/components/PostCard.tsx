import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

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
  /** `detail` shows the whole text, and opens the photo. The two lists show a preview that opens it. */
  placement: 'feed' | 'group' | 'detail';
};

/** Memoized, so that a like re-renders only the post that it changes. */
export const PostCard = memo(function PostCard({ post, placement }: PostCardProps) {
  const navigation = useNavigation();
  const { body, imageUrl, job } = post;
  const imageLabel = `Photo by ${post.author.displayName}`;
  const isDetail = placement === 'detail';
  const openPost = () => navigation.navigate('GroupPost', { postId: post.id });
  const time = formatRelativeTime(post.createdAt);

  function renderPreview() {
    if (!body && !imageUrl) return null;
    return (
      <PressableArea onPress={openPost} style={styles.preview}>
        {body !== '' && <AppText numberOfLines={PREVIEW_LINE_COUNT}>{body}</AppText>}
        {imageUrl && (
          <RemoteImage url={getThumbnailUrl(imageUrl)} label={imageLabel} style={styles.image} />
        )}
      </PressableArea>
    );
  }

  function renderFullContent() {
    return (
      <>
        {body !== '' && <AppText selectable>{body}</AppText>}
        {imageUrl && (
          <PressableArea
            aria-label={imageLabel}
            onPress={() => navigation.navigate('ImageViewer', { url: imageUrl })}
          >
            <RemoteImage url={imageUrl} style={styles.image} />
          </PressableArea>
        )}
      </>
    );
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
      {isDetail ? renderFullContent() : renderPreview()}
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
  preview: { gap: spacing.sm },
  image: { width: '100%', aspectRatio: 16 / 10, borderRadius: radii.input },
});
