import type { ApplicationStatus } from '@/api/generated';
import type { TagProps } from '@/components/Tag';

/** A status in the driver's words. */
export const applicationStatusTags: Record<ApplicationStatus, Required<TagProps>> = {
  submitted: { label: 'Sent', tone: 'neutral', icon: 'send-check-outline' },
  viewed: { label: 'Viewed', tone: 'info', icon: 'eye-outline' },
  shortlisted: { label: 'Shortlisted', tone: 'primary', icon: 'star-outline' },
  rejected: { label: 'Not selected', tone: 'neutral', icon: 'close' },
  hired: { label: 'Hired', tone: 'success', icon: 'check' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'undo-variant' },
};

/** A status in the employer's words. */
export function getApplicantStatusLabel(status: ApplicationStatus): string {
  return status === 'submitted' ? 'New' : applicationStatusTags[status].label;
}
