import type { NotificationService } from '@/device/notifications';

import { setSetting } from './settings';

/** Stores the last notice in `preview.notice`. A `preview.notificationTap` event stands for a tap. */
export const notifications: NotificationService = {
  createChannels: async () => {},
  showNotice: async (notice) => setSetting('notice', JSON.stringify(notice)),
  getPushToken: async () => ({ platform: 'android', token: `preview-${crypto.randomUUID()}` }),
  deletePushToken: async () => {},
  dismissAll: async () => setSetting('notice', ''),
  subscribeToTaps(listener) {
    const emitTap = (event: Event) => listener((event as CustomEvent).detail);
    window.addEventListener('preview.notificationTap', emitTap);
    return () => window.removeEventListener('preview.notificationTap', emitTap);
  },
};
