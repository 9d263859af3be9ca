import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The cache subdirectories that expo-image-picker and expo-image-manipulator write to. */
const pickedImageDirectoryNames = ['ImagePicker', 'ImageManipulator'];

export interface ImageCacheService {
  /** Deletes every downloaded or picked image, which includes licence photos and chat images. */
  clear: () => Promise<void>;
}

export const imageCache: ImageCacheService = {
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const name of pickedImageDirectoryNames) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
