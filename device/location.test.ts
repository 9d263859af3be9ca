import { reverseGeocodeAsync } from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: async () => ({ coords: { latitude: 53.79648, longitude: -1.54785 } }),
  reverseGeocodeAsync: jest.fn(async () => [
    { city: 'Leeds', region: 'England', isoCountryCode: 'GB', street: 'Park Row' },
  ]),
}));

it('returns only names at city level', async () => {
  expect(await location.getCityHint()).toEqual({
    cityName: 'Leeds',
    regionName: 'England',
    countryCode: 'GB',
  });
});

it('rounds the position before geocoding', async () => {
  await location.getCityHint();

  expect(reverseGeocodeAsync).toHaveBeenCalledWith({ latitude: 53.8, longitude: -1.55 });
});

it('returns null without an address', async () => {
  reverseGeocodeAsync.mockResolvedValueOnce([]);

  expect(await location.getCityHint()).toBeNull();
});
