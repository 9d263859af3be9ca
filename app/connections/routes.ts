import type { FeatureRoutes } from '@/app/navigation/types';

import { ConnectionListener } from './components/ConnectionListener';
import { BlockedUsersScreen } from './screens/BlockedUsersScreen';
import { ConnectionsScreen } from './screens/ConnectionsScreen';
import { FindDriversScreen } from './screens/FindDriversScreen';

export type ConnectionParamList = {
  Connections: { section?: 'connected' | 'incoming' | 'outgoing' } | undefined;
  FindDrivers: undefined;
  BlockedUsers: undefined;
};

export const connectionRoutes: FeatureRoutes<ConnectionParamList> = {
  screens: {
    Connections: {
      component: ConnectionsScreen,
      path: 'connections',
      moreTile: { label: 'Connections', icon: 'account-multiple-plus-outline', order: 65 },
    },
    FindDrivers: {
      component: FindDriversScreen,
      path: 'find-drivers',
      role: 'driver',
      deniedMessage: 'Finding drivers by name is for drivers only',
    },
    BlockedUsers: { component: BlockedUsersScreen, path: 'blocked-users' },
  },
  SignedInComponent: ConnectionListener,
};
