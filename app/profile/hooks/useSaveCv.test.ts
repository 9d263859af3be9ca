import { buildCvFileName } from './useSaveCv';

it.each([
  ['Rosa Jiménez', 'Rosa Jiménez CV.pdf'],
  ['../A/B #1?', 'A B 1 CV.pdf'],
  ['🚚', 'CV.pdf'],
])('builds the CV file name of %s', (displayName, expected) => {
  expect(buildCvFileName(displayName)).toBe(expected);
});
