import fc from 'fast-check';

import { getAvatarColor, getInitials } from './initials';

it.each([
  ['Amara Okafor', 'AO'],
  ['  amara   n. okafor ', 'AO'],
  ['Cher', 'C'],
  ['Marsh & Sons (Leeds)', 'ML'],
  ['E\u0301mile Żak', 'E\u0301Ż'],
  ['👩‍✈️ Crew', '👩‍✈️C'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('spreads ids over several colours', () => {
  const ids = fc.sample(fc.uuid({ version: 7 }), { seed: 1, numRuns: 50 });

  expect(new Set(ids.map(getAvatarColor)).size).toBeGreaterThan(4);
});
