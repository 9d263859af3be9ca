import { useCallback, useState } from 'react';

import type { StreamDetail, StreamMessage, StreamState } from '@/api/generated';
import { getErrorCode } from '@/api/problem';
import { useConnectedEffect, useRealtime, useRealtimeEvent } from '@/api/realtime';
import { useCurrentUser } from '@/hooks/useCurrentUser';

const MAX_MESSAGE_COUNT = 100;
const JOIN_RETRY_DELAY_MS = 3000;

const statusOrder = { scheduled: 0, live: 1, ended: 2 };

export type StreamRoom = {
  state: StreamState;
  /** Newest first. */
  messages: StreamMessage[];
  isChatBanned: boolean;
};

/** An event can overtake another, but a stream's status never goes back. */
function selectLatestState(previous: StreamState, next: StreamState): StreamState {
  return statusOrder[next.status] < statusOrder[previous.status] ? previous : next;
}

/** Follows the state and the chat of `stream` while mounted, and catches up after each reconnect. */
export function useStreamRoom(stream: StreamDetail): StreamRoom {
  const streamId = stream.id;
  const { id: userId } = useCurrentUser();
  const { sendRequest, sendWithoutAck } = useRealtime();
  const [state, setState] = useState(stream.state);
  const [messages, setMessages] = useState<StreamMessage[]>([]);
  const [isChatBanned, setIsChatBanned] = useState(false);

  useConnectedEffect(
    useCallback(() => {
      let isActive = true;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;
      async function joinStream() {
        try {
          const ack = await sendRequest('stream:join', { streamId });
          setState((previous) => selectLatestState(previous, ack.state));
          setMessages(ack.messages);
          setIsChatBanned(ack.isChatBanned);
        } catch (error) {
          if (isActive && getErrorCode(error) !== 'not_found') {
            retryTimer = setTimeout(() => void joinStream(), JOIN_RETRY_DELAY_MS);
          }
        }
      }
      void joinStream();
      return () => {
        isActive = false;
        clearTimeout(retryTimer);
        sendWithoutAck('stream:leave', { streamId });
      };
    }, [sendRequest, sendWithoutAck, streamId]),
  );

  useRealtimeEvent('stream:state', (next) => {
    if (next.streamId === streamId) setState((previous) => selectLatestState(previous, next));
  });
  useRealtimeEvent('stream:chat', (message) => {
    if (message.streamId !== streamId) return;
    setMessages((previous) =>
      [message, ...previous.filter(({ id }) => id !== message.id)].slice(0, MAX_MESSAGE_COUNT),
    );
  });
  useRealtimeEvent('stream:banned', (ban) => {
    if (ban.streamId !== streamId) return;
    setMessages((previous) => previous.filter(({ author }) => author.id !== ban.userId));
    if (ban.userId === userId) setIsChatBanned(true);
  });

  return { state: selectLatestState(stream.state, state), messages, isChatBanned };
}
