import fc from 'fast-check';

import {
  addCalendarDays,
  formatDate,
  formatMonth,
  formatRelativeTime,
  formatShortDate,
  formatTime,
  getDaysUntil,
} from '@/utils/dates';

it.each([
  ['2027-01-20T12:05:00', 'Just now'],
  ['2027-01-20T11:48:00', '12 min ago'],
  ['2027-01-20T09:30:00', '2 h ago'],
  ['2027-01-19T08:00:00', 'Yesterday'],
  ['2027-01-17T08:00:00', '3 days ago'],
  ['2027-01-02T08:00:00', '2 Jan'],
  ['2026-12-02T08:00:00', '2 Dec 2026'],
])('formats %s as "%s" at noon on 20 January', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, '2027-01-20T12:00:00')).toBe(expected);
});

it('formats a calendar date in words', () => {
  expect(formatDate('2027-01-31')).toBe('31 January 2027');
  expect(formatShortDate('2027-01-31', '2027-01-01')).toBe('31 Jan');
  expect(formatMonth('2027-01-31')).toBe('Jan 2027');
});

it('formats a time by the conventions of the locale', () => {
  expect(formatTime('2027-01-20T20:55:00', 'en-GB')).toBe('20:55');
});

it('counts the days that addCalendarDays added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(getDaysUntil(addCalendarDays('2027-03-28', dayCount), '2027-03-28')).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
