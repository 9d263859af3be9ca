import fc from 'fast-check';

import { parseAmount } from '@/utils/amountParser';
import { formatAmountInput, formatMoney } from '@/utils/money';

it.each([
  ['17,50', 'EUR', 'de-DE', 1750],
  ['17.50', 'EUR', 'de-DE', 1750],
  ['46.000', 'EUR', 'de-DE', 4600000],
  ['1.234,5 €', 'EUR', 'de-DE', 123450],
  ['46,000', 'GBP', 'en-GB', 4600000],
  [' £ 46,000.00 ', 'GBP', 'en-GB', 4600000],
  ['140 gbp', 'GBP', 'en-GB', 14000],
  ['$.65', 'USD', 'en-GB', 65],
  ['46\u202f000', 'EUR', 'fr-FR', 4600000],
  ["5'200.50", 'CHF', 'de-CH', 520050],
  ['12,34,567', 'INR', 'en-IN', 123456700],
  ['￥１，２００', 'JPY', 'ja-JP', 1200],
  ['١٧٫٥', 'AED', 'ar-AE', 1750],
  ['1.250', 'KWD', 'en-GB', 1250],
])('parses %s as %s on a %s phone', (text, currency, locale, minorUnits) => {
  expect(parseAmount(text, currency, locale)).toEqual({ minorUnits });
});

it.each([
  ['46.000', 'GBP', 'en-GB', 'For thousands, type 46000.'],
  ['46,000', 'EUR', 'de-DE', 'For thousands, type 46000.'],
  ['12.5', 'JPY', 'en-GB', 'no decimal places'],
  ['46k', 'GBP', 'en-GB', 'digits only'],
  ['$500', 'GBP', 'en-GB', 'amount in GBP'],
  ['-5', 'GBP', 'en-GB', 'digits only'],
  ['', 'GBP', 'en-GB', 'digits only'],
  ['17 50', 'GBP', 'en-GB', 'Check the commas'],
  ['1,234,56', 'GBP', 'en-GB', 'Check the commas'],
  ['9'.repeat(20), 'GBP', 'en-GB', 'too large'],
])('rejects "%s" as %s on a %s phone', (text, currency, locale, expectedMessage) => {
  expect(parseAmount(text, currency, locale).errorMessage).toContain(expectedMessage);
});

it('parses every amount that the app formats', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 10 ** 11 }),
      fc.constantFrom('GBP', 'EUR', 'USD', 'JPY', 'KWD', 'PLN', 'INR'),
      fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'pt-BR', 'bn-BD'),
      fc.constantFrom(formatMoney, formatAmountInput),
      (minorUnits, currency, locale, format) => {
        const text = format(minorUnits, currency, locale);
        expect(parseAmount(text, currency, locale)).toEqual({ minorUnits });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

it('returns an integer or a message for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'019.,£ -k') }), (text) => {
      const { minorUnits, errorMessage } = parseAmount(text, 'GBP', 'en-GB');
      expect(Number.isSafeInteger(minorUnits)).toBe(errorMessage === undefined);
    }),
    { seed: 1 },
  );
});
