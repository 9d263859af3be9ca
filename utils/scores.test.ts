import { formatOrdinal, formatRaceTime } from './scores';

it.each([
  [0, '0:00.00'],
  [102_080, '1:42.08'],
  [59_996, '1:00.00'],
])('formats %d ms as %s', (milliseconds, expected) => {
  expect(formatRaceTime(milliseconds)).toBe(expected);
});

it('formats ranks as ordinals', () => {
  expect([1, 2, 3, 4, 8].map(formatOrdinal)).toEqual(['1st', '2nd', '3rd', '4th', '8th']);
});
