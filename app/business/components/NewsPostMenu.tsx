import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type NewsPostSummary, useDeleteNewsPostMutation } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { RequestSheet } from '@/components/RequestSheet';

type NewsPostMenuProps = {
  post: NewsPostSummary;
  isOwn: boolean;
  isOpen: boolean;
  onClose: () => void;
};

export function NewsPostMenu({ post, isOwn, isOpen, onClose }: NewsPostMenuProps) {
  const navigation = useNavigation();
  // The id is kept, because a list can recycle this row for another post while the sheet is open.
  const [deletionPostId, setDeletionPostId] = useState<string>();

  const ownerActions: SheetAction[] = [
    {
      label: 'Edit post',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('NewsEditor', { pageId: post.page.id, post }),
    },
    {
      label: 'Delete post',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setDeletionPostId(post.id),
    },
  ];
  const visitorActions: SheetAction[] = [
    {
      label: 'Report this post',
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType: 'news_post', targetId: post.id }),
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        actions={isOwn ? ownerActions : visitorActions}
      />
      {deletionPostId && (
        <DeletePostSheet postId={deletionPostId} onClose={() => setDeletionPostId(undefined)} />
      )}
    </>
  );
}

function DeletePostSheet({ postId, onClose }: { postId: string; onClose: () => void }) {
  const [deletePost] = useDeleteNewsPostMutation();

  return (
    <RequestSheet
      isOpen
      onClose={onClose}
      title="Delete this post?"
      message="It disappears from your page and from your followers' Feeds. You can't undo this."
      confirmLabel="Delete"
      sendRequest={() => deletePost({ postId })}
      successMessage="Post deleted"
    />
  );
}
