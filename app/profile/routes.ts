import type { FeatureRoutes } from '@/app/navigation/types';

export type ProfileParamList = Record<never, never>;

export const profileRoutes: FeatureRoutes<ProfileParamList> = { screens: {} };
