import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharing } from './sharing';

const mockContentByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function (...segments) {
    const uri = segments.join('/');
    return { uri, exists: mockContentByUri.size > 0, delete: () => mockContentByUri.clear() };
  },
  File: function (directory, name) {
    const uri = `${directory.uri}/${name}`;
    return { uri, create: jest.fn(), write: (content) => mockContentByUri.set(uri, content) };
  },
}));

it('passes the URL where the platform reads it', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const link = { url: 'https://highbeam.test/p/1', message: 'My profile' };

  await sharing.shareLink(link);

  expect(Share.share).toHaveBeenCalledWith(
    Platform.select({ ios: link, android: { message: 'My profile\nhttps://highbeam.test/p/1' } }),
  );
});

it('shares a file with its type', async () => {
  await sharing.shareFile({ uri: 'file:///cv.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cv.pdf', { mimeType: 'application/pdf' });
});

it('keeps shared content in a file until the temporary files are deleted', async () => {
  const uri = 'file:///cache/shared/data.json';

  await sharing.shareContent({ name: 'data.json', content: '{}', mimeType: 'application/json' });

  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/json' });
  expect(mockContentByUri.get(uri)).toBe('{}');
  sharing.deleteTemporaryFiles();
  expect(mockContentByUri.size).toBe(0);
});
