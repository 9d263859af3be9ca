import { useCallback, useEffect, useState } from 'react';

import { useGetMatchQuery, type MatchDetail } from '@/api/generated';
import { useConnectedEffect, useRealtimeEvent } from '@/api/realtime';

import { useMatchMembership } from './useMatchMembership';
import { useSecondsUntilStart } from './useSecondsUntilStart';

type Snapshot = { match: MatchDetail; receiveTime: number };

function selectNewest(first?: Snapshot, second?: Snapshot): Snapshot | undefined {
  return second && (!first || second.match.version >= first.match.version) ? second : first;
}

/** Follows a match, as one of its players while `shouldJoin`. */
export function useMatch(matchId: string, shouldJoin: boolean) {
  const query = useGetMatchQuery({ matchId }, { refetchOnMountOrArgChange: true });
  const { currentData, fulfilledTimeStamp = 0, refetch } = query;
  const [socketSnapshot, setSocketSnapshot] = useState<Snapshot>();
  const [wasPlaying, setWasPlaying] = useState(false);

  const receiveMatch = useCallback(
    (match: MatchDetail) => {
      if (match.id !== matchId) return;
      const received = { match, receiveTime: Date.now() };
      setSocketSnapshot((previous) => selectNewest(previous, received));
    },
    [matchId],
  );
  const { hasJoined, ...membership } = useMatchMembership(matchId, shouldJoin, receiveMatch);
  const { joinError } = membership;

  useRealtimeEvent('match:update', receiveMatch);
  useRealtimeEvent('match:start', receiveMatch);
  useConnectedEffect(
    useCallback(() => {
      if (!shouldJoin) void refetch();
    }, [refetch, shouldJoin]),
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

  // A lost socket can cancel the start, so a game needs `hasJoined` to begin, but not to continue.
  const isPlaying = shouldJoin && secondsUntilStart === 0 && (hasJoined || wasPlaying);
  if (isPlaying !== wasPlaying) setWasPlaying(isPlaying);

  return { ...membership, query, match: snapshot?.match, secondsUntilStart, isPlaying };
}
