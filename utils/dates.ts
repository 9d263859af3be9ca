import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { getDeviceLocale } from '@/utils/locale';

/** A day as `YYYY-MM-DD`, without a time or a time zone. Two of them compare as strings. */
export type CalendarDate = string;

/** A point in time: an RFC 3339 string, epoch milliseconds or a `Date`. */
export type Timestamp = string | number | Date;

/** Returns local midnight of `date`. `new Date(date)` gives UTC midnight, which can be a day off. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Returns the day on which `timestamp` falls in the phone's time zone. */
export function getCalendarDate(timestamp: Timestamp): CalendarDate {
  return format(timestamp, 'yyyy-MM-dd');
}

export function getToday(): CalendarDate {
  return getCalendarDate(Date.now());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Returns the number of days from `today` to `date`, which is negative for a past date. */
export function getDaysUntil(date: CalendarDate, today = getToday()): number {
  return differenceInCalendarDays(parseCalendarDate(date), parseCalendarDate(today));
}

/** "31 January 2027" */
export function formatDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'd MMMM yyyy');
}

/** "31 Jan" in the year of `today`, otherwise "31 Jan 2028". */
export function formatShortDate(date: CalendarDate, today = getToday()): string {
  const day = parseCalendarDate(date);
  return format(day, isSameYear(day, parseCalendarDate(today)) ? 'd MMM' : 'd MMM yyyy');
}

/** "Jan 2027" */
export function formatMonth(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'MMM yyyy');
}

/** "08:55" or "08:55 AM", by the conventions of `locale`. */
export function formatTime(timestamp: Timestamp, locale = getDeviceLocale()): string {
  return new Date(timestamp).toLocaleTimeString(locale, { hour: '2-digit', minute: '2-digit' });
}

/** "Just now", "12 min ago", "2 h ago", "Yesterday", "3 days ago", then the short date. */
export function formatRelativeTime(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);

  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60 || dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  return formatShortDate(getCalendarDate(timestamp), getCalendarDate(now));
}
