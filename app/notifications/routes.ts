import type { FeatureRoutes } from '@/app/navigation/types';

import { NotificationListener } from './components/NotificationListener';
import { NotificationListScreen } from './screens/NotificationListScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export type NotificationParamList = { Notifications: undefined; NotificationSettings: undefined };

export const notificationRoutes: FeatureRoutes<NotificationParamList> = {
  screens: {
    Notifications: { component: NotificationListScreen, path: 'notifications' },
    NotificationSettings: { component: NotificationSettingsScreen, path: 'settings/notifications' },
  },
  SignedInComponent: NotificationListener,
};
