import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildContact, buildConversation, buildMessage } from '@/test/builders/chat';
import { startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { ChatListener } from '../components/ChatListener';
import { useInboxBadgeCount } from '../hooks/useInboxBadgeCount';
import { ConversationListScreen } from './ConversationListScreen';

function MessagesTab() {
  return (
    <>
      <ChatListener />
      <ConversationListScreen />
      <Text>Badge {useInboxBadgeCount()}</Text>
    </>
  );
}

beforeEach(() => jest.useFakeTimers());

it('updates the list and the tab badge when a message arrives', async () => {
  const server = startRealtimeServer();
  const { api } = renderScreen(MessagesTab);
  await screen.findByText('No messages yet');
  await server.waitForConnection();

  api.setHandlers({
    'GET /conversations': { items: [buildConversation({ unreadCount: 2 })] },
    'GET /me/inbox': { unreadCount: 2, requestCount: 1 },
    'GET /connections/:id': buildContact(),
  });
  server.emit('message:new', buildMessage(2));

  expect(await screen.findByLabelText(/^Tomasz Kowal, 2 unread, M62 is shut/)).toBeOnTheScreen();
  expect(await screen.findByText('Badge 3')).toBeOnTheScreen();
});

it('leads to the waiting requests', async () => {
  const { navigation } = renderScreen(ConversationListScreen, {
    handlers: { 'GET /me/inbox': { unreadCount: 0, requestCount: 2 } },
  });

  await pressControl('2 connection requests');

  expect(navigation.getCurrentRoute()).toMatchObject({ params: { section: 'incoming' } });
});
