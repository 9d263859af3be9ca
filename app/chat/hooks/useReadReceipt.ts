import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ChatMessage } from '@/api/generated';
import { useConnectedEffect, useRealtime } from '@/api/realtime';
import { useAppSelector } from '@/store/hooks';

import { findContiguousEnd } from '../history';

/** Tells the server how far the viewer has read, while the chat with `userId` is on screen. */
export function useReadReceipt(userId: string, messages: readonly ChatMessage[]): void {
  const { sendWithoutAck } = useRealtime();
  const isScreenFocused = useIsFocused();
  // A call keeps the socket open in the background.
  const isAppFocused = useAppSelector((state) => state.api.config.focused);
  const contiguousEnd = findContiguousEnd(messages);
  const sequence = messages.findLast(
    (message) => message.senderId === userId && message.sequence <= contiguousEnd,
  )?.sequence;

  useConnectedEffect(
    useCallback(() => {
      if (sequence && isScreenFocused && isAppFocused) {
        sendWithoutAck('message:read', { userId, sequence });
      }
    }, [isAppFocused, isScreenFocused, sendWithoutAck, sequence, userId]),
  );
}
