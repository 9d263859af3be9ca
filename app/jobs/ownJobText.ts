import type { OwnJob } from '@/api/generated';
import { formatShortDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

/** " · closes 31 Jan" for an open job, and empty for any other. */
export function formatClosingSuffix({ status, closingDate }: OwnJob): string {
  return status === 'open' ? ` · closes ${formatShortDate(closingDate)}` : '';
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

export function describeRejection(job: OwnJob): string {
  return `${formatCount(countUndecided(job), 'waiting applicant')} will be marked as not selected and notified.`;
}
