import { useCallback } from 'react';

import type { ChatMessage } from '@/api/generated';
import { useConnectedEffect, useRealtime } from '@/api/realtime';
import { useAppSelector } from '@/store/hooks';

import { selectIsChatVisible } from '../focusedChatSlice';
import { findContiguousEnd } from '../history';

/** Tells the server how far the viewer has read, while the chat with `userId` is on screen. */
export function useReadReceipt(userId: string, messages: readonly ChatMessage[]): void {
  const { sendWithoutAck } = useRealtime();
  const isVisible = useAppSelector((state) => selectIsChatVisible(state, userId));
  const contiguousEnd = findContiguousEnd(messages);
  const sequence = messages.findLast(
    (message) => message.senderId === userId && message.sequence <= contiguousEnd,
  )?.sequence;

  useConnectedEffect(
    useCallback(() => {
      if (sequence && isVisible) sendWithoutAck('message:read', { userId, sequence });
    }, [isVisible, sendWithoutAck, sequence, userId]),
  );
}
