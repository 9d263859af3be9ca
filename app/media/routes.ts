import type { FeatureRoutes } from '@/app/navigation/types';

import { ImageViewerScreen } from './ImageViewerScreen';

export type MediaParamList = { ImageViewer: { url: string } };

export const mediaRoutes: FeatureRoutes<MediaParamList> = {
  screens: { ImageViewer: { component: ImageViewerScreen, options: { animation: 'fade' } } },
};
