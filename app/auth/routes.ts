import type { FeatureRoutes } from '@/app/navigation/types';

export type AuthParamList = Record<never, never>;

export const authRoutes: FeatureRoutes<AuthParamList> = { screens: {} };
