import type { ScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/components/Avatar';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { ChatBody, ChatSkeleton } from '../components/ChatBody';
import { ChatMenu } from '../components/ChatMenu';
import { Composer } from '../components/Composer';
import { ConnectionPanel } from '../components/ConnectionPanel';
import { useChatContact } from '../hooks/useChatContact';
import { useChatFocus } from '../hooks/useChatFocus';
import { useMessageHistory } from '../hooks/useMessageHistory';
import { useRequestAcceptance } from '../hooks/useRequestAcceptance';

const notFound = {
  icon: 'message-off-outline',
  title: "This chat isn't available",
  message: "You can't message this account right now.",
} as const;

export function ChatScreen({ route: { params } }: ScreenProps<'Chat'>) {
  // A notification can change the params of an open chat; the key resets its composer.
  return <Chat key={params.userId} {...params} />;
}

function Chat({ userId, shouldAcceptRequest }: ScreenProps<'Chat'>['route']['params']) {
  const query = useChatContact(userId);
  const history = useMessageHistory(userId);
  const contact = getAccessibleData(query);
  const user = contact?.user;
  useChatFocus(userId);
  // A deep link's query gives a string, so a link cannot accept a request.
  useRequestAcceptance(userId, contact, shouldAcceptRequest === true);

  function renderFooter() {
    if (!contact) return null;
    if (contact.state !== 'connected') return <ConnectionPanel contact={contact} />;
    return <Composer userId={userId} />;
  }

  return (
    <Screen
      title={user?.displayName ?? 'Chat'}
      subtitle={contact?.description}
      dataLabel="messages"
      dataUpdatedAt={history.query.fulfilledTimeStamp}
      leading={
        user && <Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} size={32} />
      }
      actions={contact && contact.state !== 'unavailable' && <ChatMenu contact={contact} />}
      footer={renderFooter()}
    >
      <QueryView query={query} isScrollable={false} skeleton={<ChatSkeleton />} notFound={notFound}>
        {(loaded) => <ChatBody contact={loaded} history={history} />}
      </QueryView>
    </Screen>
  );
}
