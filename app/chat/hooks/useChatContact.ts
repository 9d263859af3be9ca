import { type Contact, useGetContactQuery } from '@/api/generated';

import { useConversationList } from './useConversationList';

/**
 * Returns the query of the relation to `userId`. Until it has data, the conversation list stands in,
 * so that a listed chat opens at once and offline. The server still authorizes every message.
 */
export function useChatContact(userId: string) {
  const query = useGetContactQuery({ userId }, { refetchOnMountOrArgChange: true });
  const conversation = useConversationList({}).items.find(({ peer }) => peer.id === userId);
  const listedContact: Contact | undefined = conversation && {
    user: conversation.peer,
    description: conversation.businessName,
    state: conversation.peer.isDeleted ? 'unavailable' : 'connected',
  };

  return { ...query, currentData: query.currentData ?? listedContact };
}
