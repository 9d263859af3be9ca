import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NewsPostSummary } from '@/api/generated';
import { getThumbnailUrl } from '@/app/media/imageUrl';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconAction } from '@/components/IconAction';
import { PressableArea } from '@/components/PressableArea';
import { RemoteImage } from '@/components/RemoteImage';
import { TagGroup } from '@/components/Tag';
import { radii, spacing } from '@/constants/spacing';
import { formatRelativeTime } from '@/utils/dates';

import { BusinessHeading } from './BusinessHeading';
import { NewsPostMenu } from './NewsPostMenu';
import { OpenJobsTag } from './OpenJobsTag';

type NewsPostCardProps = {
  post: NewsPostSummary;
  /** In the Feed, the default, a tap opens the page. On the page, its owner can edit the post. */
  context?: 'feed' | 'page' | 'ownPage';
  /** The open jobs of the post's page. */
  openJobCount?: number;
};

export function NewsPostCard({ post, context = 'feed', openJobCount = 0 }: NewsPostCardProps) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isInFeed = context === 'feed';
  const captionParts = [
    isInFeed && 'You follow this page',
    formatRelativeTime(post.createdAt),
    post.isEdited && 'Edited',
  ];
  const openPage = () => navigation.navigate('BusinessPage', { pageId: post.page.id });

  return (
    <>
      <Card
        onPress={isInFeed ? openPage : undefined}
        cornerAction={
          <IconAction
            icon="dots-horizontal"
            color="textSecondary"
            label="Post options"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        <View style={styles.heading}>
          <BusinessHeading page={post.page} caption={captionParts.filter(Boolean).join(' · ')} />
        </View>
        <AppText numberOfLines={isInFeed ? 8 : undefined}>{post.body}</AppText>
        {post.imageUrl ? <PostPhoto url={post.imageUrl} canEnlarge={!isInFeed} /> : null}
        {openJobCount > 0 && (
          <TagGroup>
            <OpenJobsTag jobCount={openJobCount} />
          </TagGroup>
        )}
      </Card>
      <NewsPostMenu
        post={post}
        isOwn={context === 'ownPage'}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

function PostPhoto({ url, canEnlarge }: { url: string; canEnlarge: boolean }) {
  const navigation = useNavigation();
  const thumbnail = (
    <RemoteImage url={getThumbnailUrl(url)} label="Photo in this post" style={styles.image} />
  );
  if (!canEnlarge) return thumbnail;

  return (
    <PressableArea
      aria-label="Enlarge photo"
      onPress={() => navigation.navigate('ImageViewer', { url })}
    >
      {thumbnail}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: spacing.xxl },
  image: { aspectRatio: 16 / 10, borderRadius: radii.input },
});
