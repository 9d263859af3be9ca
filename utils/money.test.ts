import { formatMoney, formatPayRange } from '@/utils/money';

it.each([
  [4600000, 5200000, '£46,000–£52,000'],
  [1650, 1800, '£16.50–£18'],
  [14000, 14000, '£140'],
  [14000, undefined, 'From £140'],
  [undefined, 14000, 'Up to £140'],
  [undefined, undefined, undefined],
])('formats pay from %s to %s as %s', (payMin, payMax, expected) => {
  expect(formatPayRange({ payMin, payMax, currency: 'GBP' }, 'en-GB')).toBe(expected);
});

it('uses the ISO 4217 exponent of the currency', () => {
  expect(formatMoney(1200, 'JPY', 'en-US')).toBe('¥1,200');
});
