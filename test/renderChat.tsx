import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import type { ChatMessage, Contact, SendMessageRequest } from '@/api/generated';
import { ChatListener } from '@/app/chat/components/ChatListener';
import { ChatScreen } from '@/app/chat/screens/ChatScreen';
import type { TimelineRow } from '@/app/chat/timeline';
import { ConnectionListener } from '@/app/connections/components/ConnectionListener';
import type { ScreenProps } from '@/app/navigation/types';

import { buildContact, buildOwnMessage, peer } from './builders/chat';
import type { TestOptions } from './createTestContext';
import type { RecordedRequest } from './mockApi';
import { startRealtimeServer } from './realtimeServer';
import { renderScreen } from './renderScreen';

type ChatOptions = TestOptions & { contact?: Contact; messages?: ChatMessage[]; params?: object };

function ChatWithListeners(props: ScreenProps<'Chat'>) {
  return (
    <>
      <ChatListener />
      <ConnectionListener />
      <ChatScreen {...props} />
    </>
  );
}

/** Opens the chat with `peer`. The returned `messages` are the server's, and a test can add to them. */
export async function renderChat(options: ChatOptions = {}) {
  // FlatList renders further rows from a timer. `findBy` and `waitFor` advance fake timers in `act`.
  jest.useFakeTimers();
  const { contact = buildContact(), messages = [], handlers, params } = options;

  function storeMessage({ id, body }: SendMessageRequest): ChatMessage {
    const stored = messages.find((message) => message.id === id);
    if (stored) return stored;
    messages.push(buildOwnMessage(messages.length + 1, { id, body }));
    return messages[messages.length - 1];
  }

  function listMessages({ query }: RecordedRequest) {
    const range = messages.filter(({ sequence }) => sequence < Number(query.before ?? Infinity));
    return { messages: range.slice(-Number(query.limit)), peerReadSequence: 0 };
  }

  const server = startRealtimeServer({
    'message:send': storeMessage,
    'message:read': () => ({}),
    'message:typing': () => ({}),
  });
  const context = renderScreen(ChatWithListeners, {
    ...options,
    params: { userId: peer.id, ...params },
    handlers: {
      'GET /connections/:id': contact,
      'GET /conversations/:id/context': {},
      'GET /conversations/:id/messages': listMessages,
      ...handlers,
    },
  });
  await server.waitForConnection();
  await settleRequests();
  return { ...context, server, messages, storeMessage, listMessages };
}

/** Lets the in-memory requests, and those that they cause, finish. */
export async function settleRequests() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Returns the text of every message in the list, oldest first, including unmounted rows. */
export function listMessageBodies(): string[] {
  const rows: TimelineRow[] = screen.UNSAFE_getByType(FlatList).props.data;
  return rows.flatMap((row) => (row.type === 'message' ? [row.message.body] : [])).reverse();
}
