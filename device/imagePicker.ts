import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

const maxImageDimension = 1600;
const jpegQuality = 0.8;

export type ImageOrigin = 'camera' | 'photoLibrary';

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImagePickerService {
  /**
   * Returns a JPEG of at most 1600 px a side, or null if the user cancels. Request the permission
   * named by `origin` first.
   */
  pickImage: (origin: ImageOrigin) => Promise<LocalImage | null>;
}

/** Re-encoding also removes EXIF data, which can hold the photo's position. */
export async function compressImage(uri: string): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report zero or unrotated dimensions, so read them from the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  // A decoded 48-megapixel photo holds 190 MB of native memory until its object is collected.
  original.release();
  if (Math.max(width, height) > maxImageDimension) {
    context.resize(width >= height ? { width: maxImageDimension } : { height: maxImageDimension });
  }
  const image = await context.renderAsync();
  context.release();
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality })
    .finally(() => image.release());
}

export const imagePicker: ImagePickerService = {
  async pickImage(origin) {
    const launchPicker = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? compressImage(asset.uri) : null;
  },
};
