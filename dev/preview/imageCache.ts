import type { ImageCacheService } from '@/device/imageCache';

import { removeSetting } from './settings';

/** A page cannot clear the browser's HTTP cache. */
export const imageCache: ImageCacheService = {
  clear: async () => removeSetting('recoverableImage'),
};
