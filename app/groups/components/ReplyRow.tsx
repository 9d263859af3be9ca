import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useDeleteGroupReplyMutation, type GroupReply } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatRelativeTime } from '@/utils/dates';

import { AuthorRow } from './AuthorRow';
import { OptionsMenu } from './OptionsMenu';

type ReplyRowProps = { reply: GroupReply; isGroupOwner: boolean };

export const ReplyRow = memo(function ReplyRow({ reply, isGroupOwner }: ReplyRowProps) {
  const navigation = useNavigation();
  const isAuthor = useCurrentUser().id === reply.author.id;
  const [deleteReply] = useDeleteGroupReplyMutation();

  const menu = (
    <OptionsMenu
      key={reply.id}
      label={`Options for the reply by ${reply.author.displayName}`}
      actions={[
        !isAuthor && {
          label: 'Report reply',
          icon: 'flag-outline',
          onPress: () =>
            navigation.navigate('Report', { targetType: 'group_reply', targetId: reply.id }),
        },
      ]}
      removal={
        (isAuthor || isGroupOwner) && {
          icon: 'trash-can-outline',
          title: isAuthor ? 'Delete your reply?' : 'Remove this reply?',
          message: "The reply will be deleted for everyone. This can't be undone.",
          confirmLabel: isAuthor ? 'Delete reply' : 'Remove reply',
          successMessage: isAuthor ? 'Reply deleted' : 'Reply removed',
          sendRequest: () => deleteReply({ replyId: reply.id }),
        }
      }
    />
  );

  return (
    <Card variant="muted">
      <AuthorRow author={reply.author} caption={formatRelativeTime(reply.createdAt)} menu={menu} />
      <AppText selectable>{reply.body}</AppText>
    </Card>
  );
});
