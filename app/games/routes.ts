import type { FeatureRoutes } from '@/app/navigation/types';

import { MatchLeaveSender } from './components/MatchLeaveSender';
import { withIosRequirement } from './components/withIosRequirement';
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
      component: withIosRequirement(GamesScreen),
      path: 'games',
      moreTile: { label: 'Games', icon: 'gamepad-variant-outline', order: 60 },
    },
    GameLobby: {
      ...driversOnly,
      component: withIosRequirement(GameLobbyScreen),
      path: 'games/:gameId',
    },
    Match: {
      ...driversOnly,
      component: withIosRequirement(MatchScreen),
      path: 'matches/:matchId',
      linkRefusalMessage: 'Close the match first, then try again.',
      // Steering near the left edge must not start the swipe that goes back.
      options: { gestureEnabled: false },
    },
  },
  SignedInComponent: MatchLeaveSender,
};
