import fc from 'fast-check';

import {
  createOptionalIntegerSchema,
  createOptionalTextSchema,
  createSelectionSchema,
  createTextSchema,
} from '@/utils/validation';

const nameSchema = createTextSchema({ min: 2, max: 5 }, 'Enter a name.');

it('counts what a user sees as one character', () => {
  const grapheme = fc.constantFrom('a', 'e\u0301', '👨‍👩‍👧', '🇬🇧', 'क्षि', '한');
  fc.assert(
    fc.property(fc.array(grapheme, { maxLength: 8 }), (graphemes) => {
      const isWithinLimit = graphemes.length >= 2 && graphemes.length <= 5;
      expect(nameSchema.safeParse(graphemes.join('')).success).toBe(isWithinLimit);
    }),
    { seed: 1 },
  );
});

it('trims and normalizes text', () => {
  expect(nameSchema.parse(' Jose\u0301 ')).toBe('José');
});

it.each([
  ['  ', 'Enter a name.'],
  ['A', 'Use at least 2 characters.'],
  ['Abcdefg', 'Use at most 5 characters. Remove 2.'],
  ['A\0b', 'hidden character'],
])('rejects %j with "%s"', (text, expectedMessage) => {
  expect(nameSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
});

it('converts blank optional text to undefined', () => {
  expect(createOptionalTextSchema({ min: 2, max: 5 }).parse('  ')).toBeUndefined();
});

it('requires a selection', () => {
  const { error } = createSelectionSchema('Choose a city.').safeParse(null);

  expect(error.issues[0].message).toBe('Choose a city.');
});

it('parses an integer typed in Arabic digits', () => {
  expect(createOptionalIntegerSchema(0, 60).parse(' ١٢ ')).toBe(12);
});

it.each(['1.5', '-1', '61', 'ten'])('rejects %s as an integer from 0 to 60', (text) => {
  const { error } = createOptionalIntegerSchema(0, 60).safeParse(text);

  expect(error.issues[0].message).toBe('Enter a whole number from 0 to 60.');
});
