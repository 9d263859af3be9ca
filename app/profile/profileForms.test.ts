import fc from 'fast-check';

import { buildOwnProfile } from '@/test/builders/profile';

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
