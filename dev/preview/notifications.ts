import type { NotificationService } from '@/device/notifications';

import { setSetting } from './settings';

/** Stores the last notice in `preview.notice`. The browser has no tray, so nothing is tapped. */
export const notifications: NotificationService = {
  createChannels: async () => {},
  showNotice: async (notice) => setSetting('notice', JSON.stringify(notice)),
  getPushToken: async () => ({ platform: 'android', token: `preview-${crypto.randomUUID()}` }),
  deletePushToken: async () => {},
  dismissAll: async () => setSetting('notice', ''),
  subscribeToTaps: () => () => {},
};
