import type { FeatureRoutes } from '@/app/navigation/types';

export type StreamParamList = Record<never, never>;

export const streamRoutes: FeatureRoutes<StreamParamList> = { screens: {} };
