import { useNavigation } from '@react-navigation/native';

import { useDeleteGroupPostMutation, type GroupPost } from '@/api/generated';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { OptionsMenu } from './OptionsMenu';

type PostMenuProps = { post: GroupPost; hasGroupLink: boolean; onDeleted?: () => void };

export function PostMenu({ post, hasGroupLink, onDeleted }: PostMenuProps) {
  const navigation = useNavigation();
  const isAuthor = useCurrentUser().id === post.author.id;
  const [deletePost] = useDeleteGroupPostMutation();
  const { id: postId, groupId, groupName, viewerRole } = post;

  return (
    <OptionsMenu
      label={`Options for the post by ${post.author.displayName}`}
      actions={[
        hasGroupLink && {
          label: 'Open group',
          description: groupName,
          icon: 'account-group-outline',
          onPress: () => navigation.navigate('Group', { groupId }),
        },
        isAuthor &&
          viewerRole !== undefined && {
            label: 'Edit post',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('GroupPostEditor', { groupId, groupName, postId }),
          },
        !isAuthor && {
          label: 'Report post',
          icon: 'flag-outline',
          onPress: () =>
            navigation.navigate('Report', { targetType: 'group_post', targetId: postId }),
        },
      ]}
      removal={
        (isAuthor || viewerRole === 'owner') && {
          icon: 'trash-can-outline',
          title: isAuthor ? 'Delete your post?' : 'Remove this post?',
          message: "The post and its replies will be deleted for everyone. This can't be undone.",
          confirmLabel: isAuthor ? 'Delete post' : 'Remove post',
          successMessage: isAuthor ? 'Post deleted' : 'Post removed',
          sendRequest: () => deletePost({ postId }),
          onSuccess: onDeleted,
        }
      }
    />
  );
}
