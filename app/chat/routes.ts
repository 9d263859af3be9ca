import type { FeatureRoutes } from '@/app/navigation/types';

export type ChatParamList = Record<never, never>;

export const chatRoutes: FeatureRoutes<ChatParamList> = { screens: {} };
