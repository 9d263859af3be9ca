import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { imageCache } from './imageCache';
import { imagePicker } from './imagePicker';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function mockPhoto(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///output.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
  return { context, image };
}

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 900, []],
])('saves a %i x %i photo as a JPEG within 1600 px', async (width, height, expectedResizeCalls) => {
  const { context } = mockPhoto(width, height);

  expect(await imagePicker.pickImage('camera')).toEqual({ uri: 'file:///output.jpeg' });
  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
});

const alphaFormat = Platform.select({ android: 'png', ios: 'jpeg' });

it.each([
  ['image/png', alphaFormat],
  ['image/webp', alphaFormat],
  ['image/gif', alphaFormat],
  ['image/jpeg', 'jpeg'],
  [undefined, 'jpeg'],
])('saves a 2 MB file of type %s as %s', async (mimeType, expectedFormat) => {
  mockPhoto(512, 512);
  const asset = { uri: 'file:///logo', mimeType, fileSize: 2_000_000 };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

  const image = await imagePicker.pickImage('photoLibrary');

  expect(image.uri).toBe(`file:///output.${expectedFormat}`);
});

it('releases the original and the resized bitmap', async () => {
  const { context, image } = mockPhoto(4000, 3000);

  await imagePicker.pickImage('camera');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});

it('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('photoLibrary')).toBeNull();
});

it('never deletes a picked file outside the cache', async () => {
  mockPhoto(512, 512);
  const file = new File(Paths.document, 'photo.jpg');
  file.create({ intermediates: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });

  await imagePicker.pickImage('photoLibrary');

  expect(file.exists).toBe(true);
});

describe('recovery of an interrupted pick', () => {
  function writePickerFile(name, content = 'pixels') {
    const file = new File(Paths.cache, 'ImagePicker', name);
    file.create({ intermediates: true });
    file.write(content);
    // The mock file system has a logical clock.
    jest.setSystemTime(file.lastModified);
    return file;
  }

  function throwFileError() {
    throw new Error('I/O error');
  }

  beforeEach(() => {
    jest.useFakeTimers();
    mockPhoto(4000, 3000);
    return imageCache.clear();
  });

  it('finds the newest photo', () => {
    writePickerFile('a.jpg');
    const { uri } = writePickerFile('b.jpg');

    expect(imagePicker.findRecoverableImage()).toMatchObject({ uri });
  });

  it('ignores the empty file of a camera that took no photo', () => {
    writePickerFile('photo.jpg', '');

    expect(imagePicker.findRecoverableImage()).toBeUndefined();
  });

  it('ignores a photo that is over an hour old', () => {
    writePickerFile('photo.jpg');

    jest.advanceTimersByTime(61 * 60_000);

    expect(imagePicker.findRecoverableImage()).toBeUndefined();
  });

  it('ignores the photo of a completed pick, and keeps the interrupted one', async () => {
    const { uri } = writePickerFile('interrupted.jpg');
    launchCameraAsync.mockResolvedValue({
      assets: [{ uri: writePickerFile('completed.jpg').uri }],
    });

    await imagePicker.pickImage('camera');

    expect(imagePicker.findRecoverableImage()).toMatchObject({ uri });
  });

  it('compresses the photo, and then no longer finds it', async () => {
    writePickerFile('photo.jpg');

    const image = await imagePicker.recoverImage(imagePicker.findRecoverableImage());

    expect(image).toEqual({ uri: 'file:///output.jpeg' });
    expect(imagePicker.findRecoverableImage()).toBeUndefined();
  });

  it('stops finding a photo that cannot be decoded', async () => {
    writePickerFile('photo.jpg');
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error()) });

    await expect(imagePicker.recoverImage(imagePicker.findRecoverableImage())).rejects.toThrow();

    expect(imagePicker.findRecoverableImage()).toBeUndefined();
  });

  it('finds nothing if the directory cannot be read', () => {
    writePickerFile('photo.jpg');
    jest.spyOn(Directory.prototype, 'list').mockImplementationOnce(throwFileError);

    expect(imagePicker.findRecoverableImage()).toBeUndefined();
  });

  it('completes a pick whose original cannot be deleted', async () => {
    launchCameraAsync.mockResolvedValue({ assets: [{ uri: writePickerFile('photo.jpg').uri }] });
    jest.spyOn(File.prototype, 'delete').mockImplementationOnce(throwFileError);

    expect(await imagePicker.pickImage('camera')).toEqual({ uri: 'file:///output.jpeg' });
  });

  it("finds nothing after sign-out's cleanup, even if part of it fails", async () => {
    writePickerFile('photo.jpg');
    Image.clearDiskCache.mockRejectedValueOnce(new Error());

    await expect(imageCache.clear()).rejects.toThrow();

    expect(imagePicker.findRecoverableImage()).toBeUndefined();
  });
});
