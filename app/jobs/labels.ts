import type { HomeTime, JobStatus, Shift } from '@/api/generated';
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
