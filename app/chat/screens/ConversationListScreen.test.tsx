import { screen } from '@testing-library/react-native';

import { buildConversation, buildMessage } from '@/test/builders/chat';
import { startRealtimeServer } from '@/test/realtimeServer';
import { renderApp } from '@/test/renderApp';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { ConversationListScreen } from './ConversationListScreen';

it('updates the list and the tab badge when a message arrives', async () => {
  const server = startRealtimeServer();
  const { api, openLink } = renderApp();
  openLink('highbeam://messages');
  await screen.findByText('No messages yet');
  await server.waitForConnection();

  api.setHandlers({
    'GET /conversations': { items: [buildConversation({ unreadCount: 2 })] },
    'GET /me/inbox': { unreadCount: 2, requestCount: 1 },
  });
  server.emit('message:new', buildMessage(2));

  expect(await screen.findByLabelText(/^Tomasz Kowal, 2 unread, M62 is shut/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Messages, 3 unread')).toBeOnTheScreen();
});

it('leads to the waiting requests', async () => {
  const { navigation } = renderScreen(ConversationListScreen, {
    handlers: { 'GET /me/inbox': { unreadCount: 0, requestCount: 2 } },
  });

  await pressControl('2 connection requests');

  expect(navigation.getCurrentRoute()).toMatchObject({ params: { section: 'incoming' } });
});
