import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildContact, buildConversation, buildMessage, peer } from '@/test/builders/chat';
import { buildProblem, type Handlers } from '@/test/mockApi';
import { startRealtimeServer } from '@/test/realtimeServer';
import { settleRequests } from '@/test/renderChat';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';
import * as dates from '@/utils/dates';

import { ChatListener } from '../components/ChatListener';
import { useInboxBadgeCount } from '../hooks/useInboxBadgeCount';
import { messageQueued, selectOutbox } from '../outboxSlice';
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

it('renders only the row that a new message moves to the top', async () => {
  const server = startRealtimeServer();
  const first = buildConversation({ peer: { ...peer, id: 'priya', displayName: 'Priya Sandhu' } });
  const { api } = renderScreen(MessagesTab, {
    handlers: {
      'GET /conversations': { items: [first, buildConversation()] },
      'GET /connections/:id': buildContact(),
    },
  });
  await server.waitForConnection();
  await settleRequests();
  // Each render of a row reads the date of its last message once.
  const getCalendarDate = jest.spyOn(dates, 'getCalendarDate');

  const moved = buildConversation({ preview: 'Open again', lastMessageAt: '2026-05-01T09:00:00Z' });
  api.setHandlers({ 'GET /conversations': { items: [moved, first] } });
  server.emit('message:new', buildMessage(2));
  await screen.findByText('Open again');

  expect(getCalendarDate.mock.calls).toEqual([[moved.lastMessageAt]]);
  getCalendarDate.mockRestore();
});

describe('a failed message', () => {
  const message = {
    id: 'message-1',
    recipientId: peer.id,
    body: 'Hello',
    createdAt: '2026-05-01T09:00:00Z',
    errorCode: 'timeout',
  };

  async function renderFailedMessage(handlers: Handlers = {}) {
    const context = renderScreen(ConversationListScreen, {
      handlers: { 'GET /connections/:id': buildContact(), ...handlers },
    });
    act(() => void context.store.dispatch(messageQueued(message)));
    await settleRequests();
    return context;
  }

  it.each([
    ['a first message', []],
    ['a later message', [buildConversation()]],
  ])('has one row if it is %s', async (_description, items) => {
    await renderFailedMessage({ 'GET /conversations': { items } });

    expect(screen.getAllByLabelText(/^Tomasz Kowal, Message not sent/)).toHaveLength(1);
  });

  it('replaces the empty state', async () => {
    await renderFailedMessage();

    expect(screen.queryByText('No messages yet')).toBeNull();
  });

  it('opens its chat when the recipient fails to load', async () => {
    const { navigation } = await renderFailedMessage({
      'GET /connections/:id': buildProblem(500, 'internal'),
    });

    await pressControl(/^New chat, Message not sent/);

    expect(navigation.getCurrentRoute()).toMatchObject({ params: { userId: peer.id } });
  });

  it.each([
    ['hidden', buildProblem(404, 'not_found')],
    ['unavailable', buildContact({ state: 'unavailable' })],
  ])('can be deleted when the recipient is %s', async (_description, response) => {
    const { store } = await renderFailedMessage({ 'GET /connections/:id': response });

    await pressControl(/Message not sent/);
    await pressControl('Delete');

    expect(selectOutbox(store.getState())).toEqual([]);
  });
});

it('leads to the waiting requests', async () => {
  const { navigation } = renderScreen(ConversationListScreen, {
    handlers: { 'GET /me/inbox': { unreadCount: 0, requestCount: 2 } },
  });

  await pressControl('2 connection requests');

  expect(navigation.getCurrentRoute()).toMatchObject({ params: { section: 'incoming' } });
});
