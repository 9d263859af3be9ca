import { useState } from 'react';

import { useGetContactQuery, type UserSummary } from '@/api/generated';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { getAccessibleData, isAccessError } from '@/components/QueryView';
import { useAppDispatch } from '@/store/hooks';

import { recipientMessagesDiscarded, type OutgoingMessage } from '../outboxSlice';
import { ConversationRow, ConversationSkeleton } from './ConversationRow';

/**
 * The row of a failed message whose chat the server does not list. If the recipient is unavailable,
 * no retry can succeed, so the row offers to delete the message.
 */
export function UnsentConversationRow({ message }: { message: OutgoingMessage }) {
  const { recipientId, body, createdAt } = message;
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useGetContactQuery({ userId: recipientId });
  if (query.isLoading) return <ConversationSkeleton />;

  const contact = getAccessibleData(query);
  const isUnavailable = isAccessError(query.error) || contact?.state === 'unavailable';
  const peer: UserSummary = contact?.user ?? {
    id: recipientId,
    displayName: isUnavailable ? 'Unavailable account' : 'New chat',
    role: 'driver',
    isVerified: false,
  };

  return (
    <>
      <ConversationRow
        conversation={{ peer, preview: body, lastMessageAt: createdAt, unreadCount: 0 }}
        onPress={isUnavailable ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete unsent messages?"
        message="You can't message this account, so they can't be delivered."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => dispatch(recipientMessagesDiscarded(recipientId))}
      />
    </>
  );
}
