import { Image } from 'expo-image';

import { imageCache } from './imageCache';

const mockDelete = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function (...segments) {
    return { exists: true, delete: () => mockDelete(segments.join('/')) };
  },
}));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

it('clears memory and disk', async () => {
  await imageCache.clear();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('deletes picked photos', async () => {
  await imageCache.clear();

  expect(mockDelete.mock.calls).toEqual([
    ['file:///cache/ImagePicker'],
    ['file:///cache/ImageManipulator'],
  ]);
});

it('clears the rest if a directory cannot be deleted', async () => {
  mockDelete.mockImplementationOnce(() => {
    throw new Error('I/O error');
  });

  await expect(imageCache.clear()).rejects.toThrow('I/O error');

  expect(mockDelete).toHaveBeenCalledWith('file:///cache/ImageManipulator');
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
