import { getMinorUnitDigits } from '@/utils/currency';
import { getDeviceLocale } from '@/utils/locale';

export type PayRange = { payMin?: number; payMax?: number; currency: string };

// Constructing an Intl.NumberFormat crosses into native code on Hermes, and lists format many rows.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatMinorUnits(
  minorUnits: number,
  currency: string,
  locale: string,
  style: 'currency' | 'decimal',
): string {
  const minorUnitDigits = getMinorUnitDigits(currency);
  const majorUnits = minorUnits / 10 ** minorUnitDigits;
  const fractionDigits = Number.isInteger(majorUnits) ? 0 : minorUnitDigits;

  const cacheKey = [locale, style, currency, fractionDigits].join();
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style,
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(majorUnits);
}

/** Formats `minorUnits` of `currency`, without decimals for a whole amount: "£16.50", "£18". */
export function formatMoney(
  minorUnits: number,
  currency: string,
  locale = getDeviceLocale(),
): string {
  return formatMinorUnits(minorUnits, currency, locale, 'currency');
}

/** Formats `minorUnits` without a symbol, as the initial text of an amount field. */
export function formatAmountInput(
  minorUnits: number,
  currency: string,
  locale = getDeviceLocale(),
): string {
  return formatMinorUnits(minorUnits, currency, locale, 'decimal');
}

/** "£46,000–£52,000", "£140", "From £140" or "Up to £140"; undefined when no pay is given. */
export function formatPayRange(
  { payMin, payMax, currency }: PayRange,
  locale = getDeviceLocale(),
): string | undefined {
  const [minimum, maximum] = [payMin, payMax].map((amount) =>
    amount === undefined ? undefined : formatMoney(amount, currency, locale),
  );
  if (minimum === maximum) return minimum;
  if (!maximum) return `From ${minimum}`;
  if (!minimum) return `Up to ${maximum}`;
  return `${minimum}–${maximum}`;
}
