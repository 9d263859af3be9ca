import type { SharingService } from '@/device/sharing';

import { setSetting } from './settings';

export const sharing: SharingService = {
  shareLink: async (link) => setSetting('shared', JSON.stringify(link)),
  shareFile: async (file) => setSetting('shared', JSON.stringify(file)),
};
