import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import type { HireMeCardContent, ProfileCompleteness, WorkEntry } from '@/api/generated';
import { formatMonth, formatShortDate, getToday, parseCalendarDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { completenessSteps } from './labels';

/** "Mar 2021 – now · 5 yrs 11 mos". The first and the last month both count. */
export function formatWorkPeriod({ from, to }: Pick<WorkEntry, 'from' | 'to'>, today = getToday()) {
  const monthCount =
    differenceInCalendarMonths(parseCalendarDate(to ?? today), parseCalendarDate(from)) + 1;
  const duration = [
    monthCount >= 12 && formatCount(Math.floor(monthCount / 12), 'yr'),
    monthCount % 12 > 0 && formatCount(monthCount % 12, 'mo'),
  ].filter(Boolean);
  return `${formatMonth(from)} – ${to ? formatMonth(to) : 'now'} · ${duration.join(' ')}`;
}

/** "Now" or "1 Feb". */
export function formatStartDate({ availableFrom }: Pick<HireMeCardContent, 'availableFrom'>) {
  return availableFrom <= getToday() ? 'Now' : formatShortDate(availableFrom);
}

/** "Profile 80% done · add your languages" */
export function formatCompleteness({ percent, nextStep }: ProfileCompleteness): string {
  if (!nextStep) return 'Profile complete';
  return `Profile ${percent}% done · ${completenessSteps[nextStep].instruction}`;
}
