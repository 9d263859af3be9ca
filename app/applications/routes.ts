import type { FeatureRoutes } from '@/app/navigation/types';

export type ApplicationParamList = Record<never, never>;

export const applicationRoutes: FeatureRoutes<ApplicationParamList> = { screens: {} };
