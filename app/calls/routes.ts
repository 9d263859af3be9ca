import type { FeatureRoutes } from '@/app/navigation/types';

export type CallParamList = Record<never, never>;

export const callRoutes: FeatureRoutes<CallParamList> = { screens: {} };
