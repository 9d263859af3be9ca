import fc from 'fast-check';

import { convertToKilometres, formatDistance } from '@/utils/distance';

it.each([
  [14.2, 'GB', '9 mi'],
  [14.2, 'US', '9 mi'],
  [14.2, 'DE', '14 km'],
  [0.3, 'DE', 'under 1 km'],
])('formats %s km in %s as %s', (kilometres, country, expected) => {
  expect(formatDistance(kilometres, country)).toBe(expected);
});

it('shows a radius in miles as it was chosen', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999 }), (miles) => {
      expect(formatDistance(convertToKilometres(miles, 'GB'), 'GB')).toBe(`${miles} mi`);
    }),
    { seed: 1 },
  );
});
