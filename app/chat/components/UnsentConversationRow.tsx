import { useGetContactQuery } from '@/api/generated';
import { getAccessibleData } from '@/components/QueryView';

import type { OutgoingMessage } from '../outboxSlice';
import { ConversationRow } from './ConversationRow';

/** The row of a chat that the server does not list, because its first message failed. */
export function UnsentConversationRow({ message }: { message: OutgoingMessage }) {
  const contact = getAccessibleData(useGetContactQuery({ userId: message.recipientId }));
  if (!contact) return null;

  const conversation = {
    peer: contact.user,
    preview: message.body,
    lastMessageAt: message.createdAt,
    unreadCount: 0,
  };
  return <ConversationRow conversation={conversation} />;
}
