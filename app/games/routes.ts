import type { FeatureRoutes } from '@/app/navigation/types';

import { GameLobbyScreen } from './screens/GameLobbyScreen';
import { GamesScreen } from './screens/GamesScreen';
import { MatchScreen } from './screens/MatchScreen';

export type GameParamList = {
  Games: undefined;
  GameLobby: { gameId: string };
  /** `isParked` joins at once: the driver has just confirmed it on the previous screen. */
  Match: { matchId: string; isParked?: boolean };
};

const driversOnly = { role: 'driver', deniedMessage: 'Games are for drivers only' } as const;

export const gameRoutes: FeatureRoutes<GameParamList> = {
  screens: {
    Games: {
      ...driversOnly,
      component: GamesScreen,
      path: 'games',
      moreTile: { label: 'Games', icon: 'gamepad-variant-outline', order: 60 },
    },
    GameLobby: { ...driversOnly, component: GameLobbyScreen, path: 'games/:gameId' },
    Match: {
      ...driversOnly,
      component: MatchScreen,
      path: 'matches/:matchId',
      // Steering near the left edge must not start the swipe that goes back.
      options: { gestureEnabled: false },
    },
  },
};
