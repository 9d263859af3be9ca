import { useEffect, useRef, useState } from 'react';

import { useRealtime, useRealtimeEvent } from '@/api/realtime';

const signalIntervalMs = 3000;
const indicatorTimeoutMs = 5000;

/** Returns a function to call on each keystroke. It signals `userId` at most every 3 s. */
export function useTypingSignal(userId: string): () => void {
  const { sendWithoutAck } = useRealtime();
  const lastSentAt = useRef(0);

  return () => {
    if (Date.now() - lastSentAt.current < signalIntervalMs) return;
    lastSentAt.current = Date.now();
    sendWithoutAck('message:typing', { userId });
  };
}

/** Returns true from a typing signal of `userId` until their next message or a timeout. */
export function useIsPeerTyping(userId: string): boolean {
  const [signalCount, setSignalCount] = useState(0);

  useRealtimeEvent('message:typing', (signal) => {
    if (signal.userId === userId) setSignalCount((count) => count + 1);
  });
  useRealtimeEvent('message:new', ({ senderId }) => {
    if (senderId === userId) setSignalCount(0);
  });
  useEffect(() => {
    if (signalCount === 0) return undefined;
    const timeoutId = setTimeout(() => setSignalCount(0), indicatorTimeoutMs);
    return () => clearTimeout(timeoutId);
  }, [signalCount]);

  return signalCount > 0;
}
