import type { ApplicationStatus, HomeTime, JobStatus, Shift } from '@/api/generated';
import type { TagProps } from '@/components/Tag';

export const homeTimeLabels: Record<HomeTime, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  monthly: 'Monthly',
};

export const shiftLabels: Record<Shift, string> = {
  days: 'Days',
  nights: 'Nights',
  weekends: 'Weekends',
  rotating: 'Rotating shifts',
  flexible: 'Flexible hours',
};

export const jobStatusTags: Record<JobStatus, TagProps> = {
  draft: { label: 'Draft', tone: 'warning' },
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

/** An application's status in the driver's words. */
export const applicationStatusTags: Record<ApplicationStatus, Required<TagProps>> = {
  submitted: { label: 'Sent', tone: 'neutral', icon: 'send-check-outline' },
  viewed: { label: 'Viewed', tone: 'info', icon: 'eye-outline' },
  shortlisted: { label: 'Shortlisted', tone: 'primary', icon: 'star-outline' },
  rejected: { label: 'Not selected', tone: 'neutral', icon: 'close' },
  hired: { label: 'Hired', tone: 'success', icon: 'check' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'undo-variant' },
};
