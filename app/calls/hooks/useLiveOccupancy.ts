import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { CallOccupancy, CallRoomSummary } from '@/api/generated';
import { useConnectedEffect, useRealtime, useRealtimeEvent } from '@/api/realtime';

const MAX_WATCHED_ROOM_COUNT = 100;

type OccupancyById = Partial<Record<string, CallOccupancy>>;

function mergeOccupancies(known: OccupancyById, updates: CallOccupancy[]): OccupancyById {
  const newer = updates.filter(({ roomId, version }) => version >= (known[roomId]?.version ?? 0));
  return { ...known, ...Object.fromEntries(newer.map((update) => [update.roomId, update])) };
}

/**
 * Returns `rooms` with their current participant counts. A socket watches one list at a time, so the
 * focused screen's list replaces the previous one.
 */
export function useLiveOccupancy(rooms: readonly CallRoomSummary[]): CallRoomSummary[] {
  const { sendRequest } = useRealtime();
  const isFocused = useIsFocused();
  const [occupancyById, setOccupancyById] = useState<OccupancyById>({});
  const joinedIds = rooms
    .slice(0, MAX_WATCHED_ROOM_COUNT)
    .map((room) => room.id)
    .join();

  useRealtimeEvent('room:occupancy', (update) =>
    setOccupancyById((known) => mergeOccupancies(known, [update])),
  );

  useConnectedEffect(
    useCallback(() => {
      if (!isFocused || !joinedIds) return undefined;
      sendRequest('room:watch', { roomIds: joinedIds.split(',') }).then(
        (ack) => setOccupancyById((known) => mergeOccupancies(known, ack.rooms)),
        // The counts of the last HTTP response stay on screen.
        () => undefined,
      );
      return () => setOccupancyById({});
    }, [isFocused, joinedIds, sendRequest]),
  );

  return rooms.map((room) => ({
    ...room,
    participantCount: occupancyById[room.id]?.participantCount ?? room.participantCount,
  }));
}
