import type { LocationService } from '@/device/location';

import { getSetting } from './settings';

export const location: LocationService = {
  async getCityHint() {
    const cityHint = getSetting('cityHint');
    return cityHint
      ? JSON.parse(cityHint)
      : { cityName: 'Leeds', regionName: 'England', countryCode: 'GB' };
  },
};
