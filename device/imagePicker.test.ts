import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 900, []],
])('saves a %i x %i photo as a JPEG within 1600 px', async (width, height, expectedResizeCalls) => {
  const resize = jest.fn();
  const saveAsync = async ({ format }) => ({ uri: `file:///output.${format}` });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ width, height, saveAsync }),
  });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });

  expect(await imagePicker.pickImage('camera')).toEqual({ uri: 'file:///output.jpeg' });
  expect(resize.mock.calls).toEqual(expectedResizeCalls);
});

it('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('photoLibrary')).toBeNull();
});
