import fc from 'fast-check';

import { buildOwnProfile } from '@/test/builders/profile';

import { formatWorkPeriod } from './formatProfile';
import { buildCvFileName } from './hooks/useSaveCv';
import { createProfileValues, parseTextList, profileSchema } from './profileForms';

function getErrorMessages(overrides) {
  const result = profileSchema.safeParse({
    ...createProfileValues(buildOwnProfile()),
    ...overrides,
  });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

it('counts an emoji in the headline as one character', () => {
  expect(getErrorMessages({ headline: '👩🏽‍✈️'.repeat(80) })).toEqual([]);
  expect(getErrorMessages({ headline: 'a'.repeat(81) })).toEqual([
    'Use at most 80 characters. Remove 1.',
  ]);
});

it('refuses more than ten languages', () => {
  expect(getErrorMessages({ languages: [...'abcdefghijk'].join() })).toEqual(['List at most 10.']);
});

it('parses a list with mixed separators', () => {
  expect(parseTextList(' English,, Polish;\nالعربية، ')).toEqual(['English', 'Polish', 'العربية']);
});

it('parses a saved list back to the same values', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    const values = parseTextList(text);
    expect(parseTextList(values.join(', '))).toEqual(values);
  });

  fc.assert(property, { seed: 1 });
});

it.each([
  ['2021-03-01', undefined, 'Mar 2021 – now · 5 yrs 11 mos'],
  ['2021-03-01', '2022-02-01', 'Mar 2021 – Feb 2022 · 1 yr'],
  ['2021-03-01', '2021-03-01', 'Mar 2021 – Mar 2021 · 1 mo'],
])('formats the work period from %s to %s', (from, to, expected) => {
  expect(formatWorkPeriod({ from, to }, '2027-01-10')).toBe(expected);
});

it.each([
  ['Rosa Jiménez', 'Rosa Jiménez CV.pdf'],
  ['../A/B #1?', 'A B 1 CV.pdf'],
  ['🚚', 'CV.pdf'],
])('builds the CV file name of %s', (displayName, expected) => {
  expect(buildCvFileName(displayName)).toBe(expected);
});
