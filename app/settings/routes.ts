import type { FeatureRoutes } from '@/app/navigation/types';

import { SettingsScreen } from './screens/SettingsScreen';

export type SettingsParamList = { Settings: undefined };

export const settingsRoutes: FeatureRoutes<SettingsParamList> = {
  screens: {
    Settings: {
      component: SettingsScreen,
      path: 'settings',
      moreTile: { label: 'Settings', icon: 'cog-outline', order: 70 },
    },
  },
};
