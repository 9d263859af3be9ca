import type { ImageCacheService } from '@/device/imageCache';

/** A page cannot clear the browser's HTTP cache. */
export const imageCache: ImageCacheService = { clear: async () => {} };
