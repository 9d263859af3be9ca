import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export interface SharingService {
  shareLink: (link: { url: string; message: string }) => Promise<void>;
  shareFile: (file: { uri: string; mimeType: string }) => Promise<void>;
  /** Shares `content` as a temporary file. On Android the receiver can read it after this resolves. */
  shareContent: (file: { name: string; content: string; mimeType: string }) => Promise<void>;
  /** Deletes the files that `shareContent` and the printing service wrote. */
  deleteTemporaryFiles: () => void;
}

/** Returns the directory of the files to share, which is deleted at sign-out. */
export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const sharing: SharingService = {
  async shareLink({ url, message }) {
    // Android's share sheet ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url, message } : { message: `${message}\n${url}` });
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  async shareContent({ name, content, mimeType }) {
    const file = new File(getTemporaryDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  deleteTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  },
};
