import { getCurrencySymbol, getMinorUnitDigits } from '@/utils/currency';
import { convertDigitsToAscii } from '@/utils/digits';
import { getDeviceLocale } from '@/utils/locale';

/** Either the amount, or a message for the user that says why the text is not one. */
export type ParsedAmount =
  | { minorUnits: number; errorMessage?: undefined }
  | { minorUnits?: undefined; errorMessage: string };

const MAX_MINOR_UNITS = 10 ** 12;

// No separator, groups of three ("1,234,567"), or Indian grouping ("12,34,567").
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}([., ])(\d{3}\2)*\d{3}|[1-9]\d?([., ])(\d{2}\4)+\d{3})$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reduces digits, separators and spaces of any script to ASCII. Apostrophes become spaces. */
function normalizeAmountText(text: string): string {
  return convertDigitsToAscii(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\u066b/g, '.')
    .replace(/[\s'’\u066c]+/g, ' ')
    .trim()
    .toUpperCase();
}

function removeCurrency(text: string, currency: string, locale: string): string {
  const symbol = getCurrencySymbol(currency, locale);
  // Reduces "US$" to "$". Hermes ignores `currencyDisplay: 'narrowSymbol'`.
  const narrowSymbol = symbol.replace(/[A-Z]/g, '');
  const affix = [currency, symbol, narrowSymbol]
    .map(normalizeAmountText)
    .find((candidate) => text.startsWith(candidate) || text.endsWith(candidate));
  return affix ? text.replace(affix, '').trim() : text;
}

function getDecimalSeparator(locale: string): string {
  return normalizeAmountText((1.5).toLocaleString(locale)).charAt(1);
}

/** Splits `text` at its decimal separator. The locale decides only where both readings are valid. */
function splitAmount(text: string, locale: string): [integerPart: string, fraction: string] {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isInteger = SINGLE_GROUP.test(text)
    ? text.charAt(separatorIndex) !== getDecimalSeparator(locale)
    : separatorIndex < 0 || INTEGER_PART.test(text);
  return isInteger ? [text, ''] : [text.slice(0, separatorIndex), text.slice(separatorIndex + 1)];
}

/** Parses major units of `currency`, typed on a phone set to `locale`, into minor units. */
export function parseAmount(
  input: string,
  currency: string,
  locale = getDeviceLocale(),
): ParsedAmount {
  const text = removeCurrency(normalizeAmountText(input), currency, locale);
  if (!/^[\d., ]*\d[\d., ]*$/.test(text)) {
    return { errorMessage: `Enter an amount in ${currency}, using digits only.` };
  }

  const [integerPart, fraction] = splitAmount(text, locale);
  const decimalSeparator = text.charAt(integerPart.length);
  const reusesSeparator = decimalSeparator !== '' && integerPart.includes(decimalSeparator);
  if (!INTEGER_PART.test(integerPart) || !/^\d*$/.test(fraction) || reusesSeparator) {
    return { errorMessage: 'Check the commas, points and spaces in this amount.' };
  }

  const minorUnitDigits = getMinorUnitDigits(currency);
  if (fraction.length > minorUnitDigits) {
    const decimals = minorUnitDigits === 0 ? 'no' : `at most ${minorUnitDigits}`;
    const hint = SINGLE_GROUP.test(text) ? ` For thousands, type ${integerPart}${fraction}.` : '';
    return { errorMessage: `${currency} amounts have ${decimals} decimal places.${hint}` };
  }

  const minorUnits = Number(integerPart.replace(/\D/g, '') + fraction.padEnd(minorUnitDigits, '0'));
  return minorUnits > MAX_MINOR_UNITS
    ? { errorMessage: 'This amount is too large.' }
    : { minorUnits };
}
