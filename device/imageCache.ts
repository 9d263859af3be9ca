import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { getPickerDirectory } from './pickerFiles';

export interface ImageCacheService {
  /** Deletes every downloaded or picked image, which includes licence photos and chat images. */
  clear: () => Promise<void>;
}

export const imageCache: ImageCacheService = {
  async clear() {
    // These go first, because the next account would be offered a file that a failure left behind.
    for (const directory of [
      getPickerDirectory(),
      new Directory(Paths.cache, 'ImageManipulator'),
    ]) {
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
