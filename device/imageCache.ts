import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { getPickerDirectory } from './pickerFiles';

export interface ImageCacheService {
  /** Deletes every downloaded or picked image, which includes licence photos and chat images. */
  clear: () => Promise<void>;
}

/** Rejects instead of throwing, so that a failure does not skip the other deletions. */
async function deleteDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
}

export const imageCache: ImageCacheService = {
  async clear() {
    await Promise.all([
      deleteDirectory(getPickerDirectory()),
      deleteDirectory(new Directory(Paths.cache, 'ImageManipulator')),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  },
};
