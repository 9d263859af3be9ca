import type {
  GameLobby,
  GameSummary,
  MatchDetail,
  MatchMember,
  UserSummary,
} from '@/api/generated';

import { buildDriver } from './user';

export const SERVER_TIME = '2027-01-10T12:00:00Z';

export const rival: UserSummary = {
  id: 'rival',
  role: 'driver',
  displayName: 'Tomasz Kowal',
  isVerified: false,
};

export function buildGame(overrides: Partial<GameSummary> = {}): GameSummary {
  return {
    id: 'game-1',
    title: 'Depot Dash',
    description: 'Three laps of the yard.',
    coverUrl: '/media/cover',
    category: 'racing',
    scoreType: 'time',
    minPlayers: 2,
    maxPlayers: 8,
    durationMinutes: 2,
    ...overrides,
  };
}

export function buildLobby(overrides: Partial<GameLobby> = {}): GameLobby {
  return {
    game: buildGame(),
    openMatches: [],
    leaderboard: [],
    serverTime: SERVER_TIME,
    ...overrides,
  };
}

/** Returns the driver of buildDriver as a player. */
export function buildMember(overrides: Partial<MatchMember> = {}): MatchMember {
  const { id, displayName } = buildDriver();
  return { user: { ...rival, id, displayName }, hasLeft: false, hasLoaded: false, ...overrides };
}

export function buildMatch(overrides: Partial<MatchDetail> = {}): MatchDetail {
  return {
    id: 'match-1',
    gameId: 'game-1',
    gameTitle: 'Depot Dash',
    version: 1,
    status: 'waiting',
    isCancelled: false,
    minPlayers: 2,
    maxPlayers: 8,
    scoreType: 'time',
    serverTime: SERVER_TIME,
    players: [buildMember()],
    ...overrides,
  };
}
