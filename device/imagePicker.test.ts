import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { imagePicker } from './imagePicker';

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
