import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { deletePickerFile, findInterruptedFile } from './pickerFiles';

const maxImageDimension = 1600;
const jpegQuality = 0.8;
const mimeTypesWithAlpha = ['image/png', 'image/webp', 'image/gif'];

export type ImageOrigin = 'camera' | 'photoLibrary';

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

/** A full-size image, with its EXIF data. */
export interface OriginalImage {
  uri: string;
  mimeType?: string;
}

export interface ImagePickerService {
  /**
   * Returns an image of at most 1600 px a side, or null if the user cancels. Request the permission
   * named by `origin` first.
   */
  pickImage: (origin: ImageOrigin) => Promise<LocalImage | null>;
  /** Returns the photo of a recent pick during which the system ended the app. */
  findRecoverableImage: () => OriginalImage | undefined;
  /** Compresses the result of `findRecoverableImage`, which then no longer returns it. */
  recoverImage: (image: OriginalImage) => Promise<LocalImage>;
}

/** Re-encoding also removes EXIF data, which can hold the photo's position. */
export async function compressImage(uri: string, format = SaveFormat.JPEG): Promise<LocalImage> {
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
  return image.saveAsync({ format, compress: jpegQuality }).finally(() => image.release());
}

/**
 * Android's JPEG encoder turns transparent pixels black, so an image that can have them becomes a
 * PNG, which the server flattens on white. At 1600 px a side, it is within the 10 MiB upload limit.
 */
function selectFormat({ mimeType }: OriginalImage): SaveFormat {
  const canHaveAlpha = mimeTypesWithAlpha.includes(mimeType ?? '');
  return Platform.OS === 'android' && canHaveAlpha ? SaveFormat.PNG : SaveFormat.JPEG;
}

function compressAndDeleteOriginal(image: OriginalImage): Promise<LocalImage> {
  return compressImage(image.uri, selectFormat(image)).finally(() => deletePickerFile(image.uri));
}

export const imagePicker: ImagePickerService = {
  async pickImage(origin) {
    const launchPicker = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? compressAndDeleteOriginal(asset) : null;
  },
  findRecoverableImage() {
    const file = findInterruptedFile();
    return file && { uri: file.uri, mimeType: file.type };
  },
  recoverImage: compressAndDeleteOriginal,
};
