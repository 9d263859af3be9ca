import type { CallRoomSummary, CallState, TrafficAlertSummary, UserSummary } from '@/api/generated';

export function buildCallRoom(overrides: Partial<CallRoomSummary> = {}): CallRoomSummary {
  return {
    id: 'room-1',
    name: 'Leeds traffic room',
    cityName: 'Leeds',
    distanceKm: 0,
    isTrafficRoom: true,
    isOwn: false,
    participantCount: 0,
    maxParticipants: 25,
    participants: [],
    ...overrides,
  };
}

/** The id is the lower-cased name. */
export function buildCaller(displayName: string): UserSummary {
  return { id: displayName.toLowerCase(), role: 'driver', displayName, isVerified: false };
}

export function buildCallState(
  participants: UserSummary[],
  overrides: Partial<CallState> = {},
): CallState {
  return {
    roomId: 'room-1',
    version: 1,
    participantCount: participants.length,
    participants,
    alerts: [],
    ...overrides,
  };
}

export function buildTrafficAlert(
  ageMinutes: number,
  overrides: Partial<TrafficAlertSummary> = {},
): TrafficAlertSummary {
  const createdAt = Date.now() - ageMinutes * 60_000;
  return {
    kind: 'accident',
    note: 'M621 westbound',
    authorId: 'tomasz',
    authorName: 'Tomasz',
    createdAt: new Date(createdAt).toISOString(),
    expiresAt: new Date(createdAt + 30 * 60_000).toISOString(),
    ...overrides,
  };
}
