import type { Availability, LicenceStatus, ProfileCompleteness } from '@/api/generated';
import type { IconName } from '@/components/Icon';

export const availabilityLabels: Record<Availability, string> = {
  immediate: 'Now',
  one_week: 'In 1 week',
  two_weeks: 'In 2 weeks',
  one_month: 'In 1 month',
  not_looking: 'Not looking',
};

type CompletenessStep = {
  instruction: string;
  screen: 'Licence' | 'ProfileEditor' | 'WorkEntryEditor';
};

export const completenessSteps: Record<
  NonNullable<ProfileCompleteness['nextStep']>,
  CompletenessStep
> = {
  licence: { instruction: 'get your licence verified', screen: 'Licence' },
  headline: { instruction: 'add a headline', screen: 'ProfileEditor' },
  vehicle_types: { instruction: 'add the vehicles you drive', screen: 'ProfileEditor' },
  work_history: { instruction: 'add your work history', screen: 'WorkEntryEditor' },
  skills: { instruction: 'add your skills', screen: 'ProfileEditor' },
  languages: { instruction: 'add your languages', screen: 'ProfileEditor' },
  availability: { instruction: 'say when you can start', screen: 'ProfileEditor' },
  photo: { instruction: 'add a photo', screen: 'ProfileEditor' },
};

type LicenceStatusLabel = {
  title: string;
  message: string;
  actionLabel: string;
  tone: 'primary' | 'info' | 'warning' | 'danger';
  icon: IconName;
};

export const licenceStatusLabels: Record<LicenceStatus, LicenceStatusLabel> = {
  photo_required: {
    title: 'Licence photo needed',
    message: 'Add a clear photo of your licence so that we can check it and give you the badge.',
    actionLabel: 'Add licence photo',
    tone: 'warning',
    icon: 'camera-outline',
  },
  pending: {
    title: 'Licence in review',
    message: "We'll let you know when it's checked. You can apply for jobs in the meantime.",
    actionLabel: 'Edit licence',
    tone: 'info',
    icon: 'clock-outline',
  },
  verified: {
    title: 'Licence verified',
    message: 'The badge shows beside your name until your licence expires.',
    actionLabel: 'Edit licence',
    tone: 'primary',
    icon: 'check-decagram',
  },
  rejected: {
    title: 'Licence not accepted',
    message: "You can't post a hire-me card until you send it again.",
    actionLabel: 'Fix and resubmit',
    tone: 'danger',
    icon: 'alert-circle-outline',
  },
  expired: {
    title: 'Licence expired',
    message: 'Add your renewed licence to get the badge.',
    actionLabel: 'Add renewed licence',
    tone: 'warning',
    icon: 'calendar-alert',
  },
};
