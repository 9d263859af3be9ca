import type { OwnHireMeCard } from '@/api/generated';
import type { FeatureRoutes } from '@/app/navigation/types';

import { prefetchCardList } from './prefetchCardList';
import { DriverListScreen } from './screens/DriverListScreen';
import { HiddenBusinessesScreen } from './screens/HiddenBusinessesScreen';
import { HireMeEditorScreen } from './screens/HireMeEditorScreen';
import { HireMeScreen } from './screens/HireMeScreen';

export type HireMeParamList = {
  HireMe: undefined;
  /** `sourceCard` supplies the initial values. */
  HireMeEditor: { sourceCard?: OwnHireMeCard } | undefined;
  HiddenBusinesses: undefined;
};

const driverOnly = { role: 'driver', deniedMessage: 'Hire-me cards are for drivers only' } as const;

export const hireMeRoutes: FeatureRoutes<HireMeParamList> = {
  screens: {
    HireMe: {
      component: HireMeScreen,
      path: 'hire-me',
      moreTile: { label: 'Hire-me card', icon: 'card-account-details-outline', order: 10 },
      ...driverOnly,
    },
    HireMeEditor: { component: HireMeEditorScreen, ...driverOnly },
    HiddenBusinesses: { component: HiddenBusinessesScreen, ...driverOnly },
  },
  tabs: { Drivers: { component: DriverListScreen, prefetchList: prefetchCardList } },
};
