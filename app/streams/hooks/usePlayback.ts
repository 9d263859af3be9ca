import { useEffect, useEffectEvent, useState } from 'react';

import type { PlaybackStatus } from '@/device/LivePlayer';

const FAILURE_RETRY_DELAY_MS = 2000;
const STALL_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_COUNT = 5;

type PlaybackOptions = { isEnabled: boolean; onRetry: () => void; onGiveUp: () => void };

/** Replaces a player that fails or stalls, by changing `playerKey`, and gives up after five tries in a row. */
export function usePlayback({ isEnabled, onRetry, onGiveUp }: PlaybackOptions) {
  const [status, setStatus] = useState<PlaybackStatus>('loading');
  const [playerKey, setPlayerKey] = useState(0);
  const [retryCount, setRetryCount] = useState(0);
  if (!isEnabled && status !== 'loading') setStatus('loading');

  const retryPlayback = useEffectEvent(() => {
    if (retryCount === MAX_RETRY_COUNT) return onGiveUp();
    setRetryCount(retryCount + 1);
    setPlayerKey(playerKey + 1);
    setStatus('loading');
    onRetry();
  });

  useEffect(() => {
    if (!isEnabled || status === 'playing') return undefined;
    const delay = status === 'failed' ? FAILURE_RETRY_DELAY_MS : STALL_RETRY_DELAY_MS;
    const timer = setTimeout(() => retryPlayback(), delay);
    return () => clearTimeout(timer);
  }, [isEnabled, playerKey, status]);

  function onStatusChange(nextStatus: PlaybackStatus) {
    setStatus(nextStatus);
    if (nextStatus === 'playing') setRetryCount(0);
  }

  return { playerKey, isPlaying: status === 'playing', onStatusChange };
}
