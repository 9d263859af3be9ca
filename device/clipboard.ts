import { setStringAsync } from 'expo-clipboard';

export interface ClipboardService {
  copyText: (text: string) => Promise<void>;
}

export const clipboard: ClipboardService = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
