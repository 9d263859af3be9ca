import type { FeatureRoutes } from '@/app/navigation/types';

import { MoreScreen } from './screens/MoreScreen';

export const moreRoutes: FeatureRoutes<Record<never, never>> = {
  screens: {},
  tabs: { More: { component: MoreScreen } },
};
