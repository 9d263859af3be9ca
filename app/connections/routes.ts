import type { FeatureRoutes } from '@/app/navigation/types';

export type ConnectionParamList = Record<never, never>;

export const connectionRoutes: FeatureRoutes<ConnectionParamList> = { screens: {} };
