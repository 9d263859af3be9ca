import { formatWorkPeriod } from './formatProfile';

it.each([
  ['2021-03-01', undefined, 'Mar 2021 – now · 5 yrs 11 mos'],
  ['2021-03-01', '2022-02-01', 'Mar 2021 – Feb 2022 · 1 yr'],
  ['2021-03-01', '2021-03-01', 'Mar 2021 – Mar 2021 · 1 mo'],
])('formats the work period from %s to %s', (from, to, expected) => {
  expect(formatWorkPeriod({ from, to }, '2027-01-10')).toBe(expected);
});
