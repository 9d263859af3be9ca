import { Directory, File, Paths } from 'expo-file-system';

const maxRecoveryAgeMs = 60 * 60_000;

/** Returns the cache directory to which expo-image-picker and the camera app write. */
export function getPickerDirectory(): Directory {
  return new Directory(Paths.cache, 'ImagePicker');
}

/** Deletes the picker's copy of an image. A file outside the picker's directory is never deleted. */
export function deletePickerFile(uri: string): void {
  try {
    const file = new File(getPickerDirectory(), Paths.basename(uri));
    if (file.exists) file.delete();
  } catch {
    // The pick must not fail because of this. Sign-out deletes the directory.
  }
}

/**
 * Returns the newest file of an interrupted pick. A completed pick deletes its file, and the file of
 * a camera that took no photo is empty.
 *
 * `getPendingResultAsync` cannot replace this: Expo saves the state of a pick only in `onDestroy`,
 * which Android does not call when it kills the process for memory.
 */
export function findInterruptedFile(): File | undefined {
  const getAgeMs = (file: File) => Date.now() - (file.lastModified ?? 0);
  try {
    return getPickerDirectory()
      .list()
      .filter((entry) => entry instanceof File)
      .filter((file) => file.size > 0 && getAgeMs(file) <= maxRecoveryAgeMs)
      .sort((first, second) => getAgeMs(first) - getAgeMs(second))[0];
  } catch {
    // The directory does not exist before the first pick, and the system can purge it at any time.
    return undefined;
  }
}
