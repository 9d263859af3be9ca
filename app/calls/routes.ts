import type { City } from '@/api/generated';
import type { FeatureRoutes } from '@/app/navigation/types';

import { CallListScreen } from './screens/CallListScreen';
import { CallRoomScreen } from './screens/CallRoomScreen';
import { CreateCallScreen } from './screens/CreateCallScreen';

export type CallParamList = {
  CallList: undefined;
  CreateCall: { city: City };
  CallRoom: { roomId: string };
};

const driversOnly = { role: 'driver', deniedMessage: 'Group calls are for drivers only' } as const;

export const callRoutes: FeatureRoutes<CallParamList> = {
  screens: {
    CallList: {
      ...driversOnly,
      component: CallListScreen,
      path: 'calls',
      moreTile: { label: 'Group calls', icon: 'headset', order: 50 },
    },
    CreateCall: { ...driversOnly, component: CreateCallScreen },
    CallRoom: {
      ...driversOnly,
      component: CallRoomScreen,
      path: 'calls/:roomId',
      linkRefusalMessage: 'Leave the call first, then try again.',
      options: { animation: 'slide_from_bottom' },
    },
  },
};
