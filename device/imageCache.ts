import { Image } from 'expo-image';

export interface ImageCacheService {
  /** Deletes every downloaded image, which includes licence photos and chat images. */
  clear: () => Promise<void>;
}

export const imageCache: ImageCacheService = {
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
