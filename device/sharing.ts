import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export interface SharingService {
  shareLink: (link: { url: string; message: string }) => Promise<void>;
  shareFile: (file: { uri: string; mimeType: string }) => Promise<void>;
}

export const sharing: SharingService = {
  async shareLink({ url, message }) {
    // Android's share sheet ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url, message } : { message: `${message}\n${url}` });
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
