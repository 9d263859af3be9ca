import type { FeatureRoutes } from '@/app/navigation/types';

import { GoLiveScreen } from './screens/GoLiveScreen';
import { StreamListScreen } from './screens/StreamListScreen';
import { StreamViewerScreen } from './screens/StreamViewerScreen';

export type StreamParamList = {
  GoLive: undefined;
  StreamList: undefined;
  StreamViewer: { streamId: string };
};

export const streamRoutes: FeatureRoutes<StreamParamList> = {
  screens: {
    GoLive: {
      component: GoLiveScreen,
      path: 'go-live',
      role: 'driver',
      deniedMessage: 'Going live is for drivers only',
      linkRefusalMessage: 'Close Go live first, then try again.',
      options: { animation: 'slide_from_bottom' },
      moreTile: { label: 'Go live', icon: 'video-wireless-outline', order: 40 },
    },
    // Drivers find the same streams in the Feed.
    StreamList: {
      component: StreamListScreen,
      path: 'streams',
      role: 'employer',
      deniedMessage: 'Streams on air are at the top of your Feed',
      moreTile: { label: 'On air', icon: 'video-wireless-outline', order: 40 },
    },
    StreamViewer: {
      component: StreamViewerScreen,
      path: 's/:streamId',
      options: { animation: 'slide_from_bottom' },
    },
  },
};
