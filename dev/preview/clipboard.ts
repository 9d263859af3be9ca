import type { ClipboardService } from '@/device/clipboard';

import { setSetting } from './settings';

export const clipboard: ClipboardService = {
  copyText: async (text) => setSetting('clipboard', text),
};
