import type { OwnJob } from '@/api/generated';
import { formatShortDate } from '@/utils/dates';

/** "Leeds · closes 31 Jan" for an open job, and only the city for any other. */
export function formatCityAndClosing({ city, status, closingDate }: OwnJob): string {
  return status === 'open' ? `${city.name} · closes ${formatShortDate(closingDate)}` : city.name;
}

export function formatFilledCount({ applicationCounts, openingCount }: OwnJob): string {
  return `${applicationCounts.hired} of ${openingCount} filled`;
}

export function countApplications({ applicationCounts }: OwnJob): number {
  return Object.values(applicationCounts).reduce((total, count) => total + count, 0);
}

export function countUndecided({ applicationCounts }: OwnJob): number {
  return applicationCounts.submitted + applicationCounts.viewed + applicationCounts.shortlisted;
}
