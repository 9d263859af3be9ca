import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { MatchDetail } from '@/api/generated';
import { useConnectedEffect, useRealtime, useRealtimeStatus } from '@/api/realtime';
import { useAppDispatch } from '@/store/hooks';

import { leaveDequeued, leaveQueued } from '../pendingLeaveSlice';

/**
 * While `shouldJoin`, joins `matchId` on every socket, and leaves it on unmount.
 * `onJoin` receives each ack, and must keep its identity.
 */
export function useMatchMembership(
  matchId: string,
  shouldJoin: boolean,
  onJoin: (match: MatchDetail) => void,
) {
  const dispatch = useAppDispatch();
  const { sendRequest } = useRealtime();
  const isConnected = useRealtimeStatus() === 'connected';
  const [status, setStatus] = useState<'initial' | 'joined' | 'interrupted'>('initial');
  const [joinError, setJoinError] = useState<unknown>();

  const joinMatch = useCallback(() => {
    setJoinError(undefined);
    sendRequest('match:join', { matchId }).then((match) => {
      onJoin(match);
      setStatus('joined');
    }, setJoinError);
  }, [matchId, onJoin, sendRequest]);

  useConnectedEffect(
    useCallback(() => {
      if (!shouldJoin) return undefined;
      joinMatch();
      return () => setStatus('interrupted');
    }, [joinMatch, shouldJoin]),
  );

  // An earlier leave that is still pending would undo this join.
  useEffect(() => {
    if (shouldJoin) dispatch(leaveDequeued(matchId));
  }, [dispatch, matchId, shouldJoin]);

  const leaveMatch = () => void dispatch(leaveQueued(matchId));
  const handleUnmount = useEffectEvent(() => {
    if (shouldJoin) leaveMatch();
  });
  useEffect(() => () => handleUnmount(), []);

  return {
    /** Whether the server has acked a join on the current socket. */
    hasJoined: isConnected && status === 'joined',
    isReconnecting: shouldJoin && (!isConnected || (status === 'interrupted' && !joinError)),
    joinError,
    joinMatch,
    leaveMatch,
  };
}
