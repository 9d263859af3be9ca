import { type CalendarDate, formatShortDate, getDaysUntil } from '@/utils/dates';

/** "Today", "Yesterday", then the short date. */
export function formatDay(date: CalendarDate): string {
  const daysAgo = -getDaysUntil(date);
  if (daysAgo === 0) return 'Today';
  return daysAgo === 1 ? 'Yesterday' : formatShortDate(date);
}
