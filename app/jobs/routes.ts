import type { FeatureRoutes } from '@/app/navigation/types';

export type JobParamList = Record<never, never>;

export const jobRoutes: FeatureRoutes<JobParamList> = { screens: {} };
