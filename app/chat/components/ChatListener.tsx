import { useCallback, useEffect } from 'react';

import { api, type ChatMessage } from '@/api/generated';
import { useConnectedEffect, useRealtime, useRealtimeEvent } from '@/api/realtime';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { receiveMessage, sendOutgoingMessage } from '../delivery';
import { recordPeerRead, replaceMessage } from '../historyApi';
import { useConversationList } from '../hooks/useConversationList';
import { showMessageNotice } from '../messageNotice';
import { selectOutbox, socketConnected } from '../outboxSlice';

/** Applies chat events to the cache and sends the outbox, whichever screen is open. */
export function ChatListener() {
  const dispatch = useAppDispatch();
  const { id: viewerId } = useCurrentUser();
  const queued = useAppSelector(selectOutbox).filter(({ errorCode }) => !errorCode);
  // Without a subscriber, an invalidation would delete the list's offline copy.
  useConversationList({});

  useConnectedEffect(
    useCallback(() => {
      dispatch(socketConnected());
      dispatch(api.util.invalidateTags(['Conversation', 'Connection']));
    }, [dispatch]),
  );

  const getPeerId = ({ senderId, recipientId }: ChatMessage) =>
    senderId === viewerId ? recipientId : senderId;

  useRealtimeEvent('message:new', (message) => {
    dispatch(receiveMessage(getPeerId(message), message));
    dispatch(api.util.invalidateTags(['Conversation']));
    if (message.senderId !== viewerId) void dispatch(showMessageNotice(message));
  });

  useRealtimeEvent('message:removed', (message) => {
    dispatch(replaceMessage(getPeerId(message), message));
    dispatch(api.util.invalidateTags(['Conversation']));
  });

  useRealtimeEvent('message:seen', ({ readerId, sequence }) => {
    if (readerId === viewerId) dispatch(api.util.invalidateTags(['Conversation']));
    else dispatch(recordPeerRead(readerId, sequence));
  });

  // Each chat sends one message at a time, which keeps their order.
  return queued
    .filter(
      (message) => queued.find((head) => head.recipientId === message.recipientId) === message,
    )
    .map(({ id }) => <MessageSender key={id} messageId={id} />);
}

function MessageSender({ messageId }: { messageId: string }) {
  const dispatch = useAppDispatch();
  const realtime = useRealtime();

  useEffect(() => {
    void dispatch(sendOutgoingMessage(messageId, realtime));
  }, [dispatch, messageId, realtime]);

  return null;
}
