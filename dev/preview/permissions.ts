import type { PermissionName, PermissionService, PermissionStatus } from '@/device/permissions';

import { getSetting, setSetting } from './settings';

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  return getSetting(`permission.${name}`) === 'denied' ? 'denied' : 'granted';
}

export const permissions: PermissionService = {
  getStatus,
  request: getStatus,
  openSettings: async () => setSetting('hasOpenedSettings', 'true'),
};
