import type { FeatureRoutes } from '@/app/navigation/types';

export type SupportParamList = Record<never, never>;

export const supportRoutes: FeatureRoutes<SupportParamList> = { screens: {} };
