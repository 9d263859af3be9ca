import type { FeatureRoutes } from '@/app/navigation/types';

export type HireMeParamList = Record<never, never>;

export const hireMeRoutes: FeatureRoutes<HireMeParamList> = { screens: {} };
