import type { SharingService } from '@/device/sharing';

import { removeSetting, setSetting } from './settings';

export const sharing: SharingService = {
  shareLink: async (link) => setSetting('shared', JSON.stringify(link)),
  shareFile: async (file) => setSetting('shared', JSON.stringify(file)),
  shareContent: async (file) => setSetting('sharedContent', JSON.stringify(file)),
  deleteTemporaryFiles: () => removeSetting('sharedContent'),
};
