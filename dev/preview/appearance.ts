import type { AppearanceService } from '@/device/appearance';

export const appearance: AppearanceService = {
  setTheme(preference) {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
};
