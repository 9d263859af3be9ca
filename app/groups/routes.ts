import type { FeatureRoutes } from '@/app/navigation/types';

export type GroupParamList = Record<never, never>;

export const groupRoutes: FeatureRoutes<GroupParamList> = { screens: {} };
