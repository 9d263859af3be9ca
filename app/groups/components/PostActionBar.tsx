import { StyleSheet, View } from 'react-native';

import type { GroupPost } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { LabelIcon } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import { sizes, spacing } from '@/constants/spacing';
import { useToggle } from '@/hooks/useToggle';
import { formatCount } from '@/utils/text';

import { getLikeCount, postLikeToggle } from '../postLikeToggle';

type PostActionBarProps = { post: GroupPost; onOpenReplies?: () => void };

export function PostActionBar({ post, onOpenReplies }: PostActionBarProps) {
  const { id, replyCount } = post;
  const [isLiked, toggleLike] = useToggle(postLikeToggle, id, post.isLiked);
  const likeCount = getLikeCount(post, isLiked);
  const likeColor = isLiked ? 'primary' : 'textSecondary';

  return (
    <View style={styles.bar}>
      <PressableArea
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        onPress={toggleLike}
        style={styles.action}
      >
        <LabelIcon name={isLiked ? 'thumb-up' : 'thumb-up-outline'} size={20} color={likeColor} />
        <AppText variant="secondary" weight={isLiked ? 'semibold' : 'regular'} color={likeColor}>
          {likeCount === 0 ? 'Like' : likeCount.toLocaleString('en')}
        </AppText>
      </PressableArea>
      {onOpenReplies && (
        <PressableArea onPress={onOpenReplies} style={styles.action}>
          <LabelIcon name="comment-outline" size={20} color="textSecondary" />
          <AppText variant="secondary" color="textSecondary">
            {replyCount === 0 ? 'Reply' : formatCount(replyCount, 'reply', 'replies')}
          </AppText>
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the padding that makes each action a full touch target.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 56,
    minHeight: sizes.touchTarget,
  },
});
