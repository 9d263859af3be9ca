import type { FeatureRoutes } from '@/app/navigation/types';

export type BusinessParamList = Record<never, never>;

export const businessRoutes: FeatureRoutes<BusinessParamList> = { screens: {} };
