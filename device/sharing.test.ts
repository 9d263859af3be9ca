import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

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
