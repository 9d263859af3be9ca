import { useCallback } from 'react';

import { api, useGetGameLobbyQuery } from '@/api/generated';
import { useConnectedEffect, useRealtime, useRealtimeEvent } from '@/api/realtime';
import { useAppDispatch } from '@/store/hooks';

/** Returns the lobby's query, and refetches it on each change while `isLive`. */
export function useGameLobby(gameId: string, isLive: boolean) {
  const dispatch = useAppDispatch();
  const { sendRequest, sendWithoutAck } = useRealtime();
  const query = useGetGameLobbyQuery({ gameId });
  // Unlike refetch, an invalidation is not lost while a request is in flight.
  const refresh = useCallback(() => dispatch(api.util.invalidateTags(['GameLobby'])), [dispatch]);

  useRealtimeEvent('lobby:update', refresh);
  useConnectedEffect(
    useCallback(() => {
      if (!isLive) return undefined;
      // If the game was removed, the refetch shows that.
      sendRequest('lobby:subscribe', { gameId }).then(refresh, refresh);
      return () => sendWithoutAck('lobby:unsubscribe', { gameId });
    }, [gameId, isLive, refresh, sendRequest, sendWithoutAck]),
  );
  return query;
}
