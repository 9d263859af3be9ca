import type { SecureStorageService } from '@/device/secureStorage';

import { getSetting, removeSetting, setSetting } from './settings';

export const secureStorage: SecureStorageService = {
  getItem: async (key) => getSetting(`secure.${key}`),
  setItem: async (key, value) => setSetting(`secure.${key}`, value),
  removeItem: async (key) => removeSetting(`secure.${key}`),
};
