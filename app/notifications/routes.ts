import type { FeatureRoutes } from '@/app/navigation/types';

export type NotificationParamList = Record<never, never>;

export const notificationRoutes: FeatureRoutes<NotificationParamList> = { screens: {} };
