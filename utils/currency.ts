import { getDeviceLocale } from '@/utils/locale';

// ISO 4217 exponents other than 2. Intl reports CLDR's display digits, which differ for some.
const ZERO_DIGIT_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND';

/** Returns the ISO 4217 exponent of `currency`: 2 for GBP, 0 for JPY. */
export function getMinorUnitDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Returns the symbol of `currency` in `locale`: "£", "US$", "zł". */
export function getCurrencySymbol(currency: string, locale = getDeviceLocale()): string {
  const options = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  return new Intl.NumberFormat(locale, { style: 'currency', currency, ...options })
    .format(0)
    .replace(/[\p{Nd}\p{Cf}]/gu, '')
    .trim();
}
