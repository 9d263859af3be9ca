import { useCallback, useEffect, useState } from 'react';

import { useGetMatchQuery, type MatchDetail } from '@/api/generated';
import { useConnectedEffect, useRealtime, useRealtimeEvent } from '@/api/realtime';

import { useSecondsUntilStart } from './useSecondsUntilStart';

type Snapshot = { match: MatchDetail; receiveTime: number };

function selectNewest(first?: Snapshot, second?: Snapshot): Snapshot | undefined {
  return second && (!first || second.match.version >= first.match.version) ? second : first;
}

/** Follows a match. While `shouldJoin`, the driver is in it: ending that, or unmounting, leaves it. */
export function useMatch(matchId: string, shouldJoin: boolean) {
  const { sendRequest, sendWithoutAck } = useRealtime();
  const query = useGetMatchQuery({ matchId }, { refetchOnMountOrArgChange: true });
  const { currentData, fulfilledTimeStamp = 0, refetch } = query;
  const [socketSnapshot, setSocketSnapshot] = useState<Snapshot>();
  const [joinError, setJoinError] = useState<unknown>();

  const receiveMatch = useCallback(
    (match: MatchDetail) => {
      if (match.id !== matchId) return;
      const received = { match, receiveTime: Date.now() };
      setSocketSnapshot((previous) => selectNewest(previous, received));
    },
    [matchId],
  );
  const joinMatch = useCallback(() => {
    setJoinError(undefined);
    sendRequest('match:join', { matchId }).then(receiveMatch, setJoinError);
  }, [matchId, receiveMatch, sendRequest]);

  useRealtimeEvent('match:update', receiveMatch);
  useRealtimeEvent('match:start', receiveMatch);
  useConnectedEffect(
    useCallback(
      () => void (shouldJoin ? joinMatch() : refetch()),
      [joinMatch, refetch, shouldJoin],
    ),
  );
  useEffect(
    () => (shouldJoin ? () => sendWithoutAck('match:leave', { matchId }) : undefined),
    [matchId, sendWithoutAck, shouldJoin],
  );
  // Only players receive events, so a driver whose slot was freed holds a stale snapshot.
  useEffect(() => {
    if (joinError) void refetch();
  }, [joinError, refetch]);

  const fetchedSnapshot = currentData && { match: currentData, receiveTime: fulfilledTimeStamp };
  const snapshot = selectNewest(socketSnapshot, fetchedSnapshot);
  const secondsUntilStart = useSecondsUntilStart(
    snapshot?.match.startsAt,
    snapshot && { serverTime: snapshot.match.serverTime, receiveTime: snapshot.receiveTime },
  );
  return { query, match: snapshot?.match, secondsUntilStart, joinError, joinMatch };
}
