import type { FeatureRoutes } from '@/app/navigation/types';

export type GameParamList = Record<never, never>;

export const gameRoutes: FeatureRoutes<GameParamList> = { screens: {} };
