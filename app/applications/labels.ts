import type { ApplicationStatus } from '@/api/generated';
import { applicationStatusTags } from '@/app/jobs/labels';

/** A status in the employer's words. */
export function getApplicantStatusLabel(status: ApplicationStatus): string {
  return status === 'submitted' ? 'New' : applicationStatusTags[status].label;
}
