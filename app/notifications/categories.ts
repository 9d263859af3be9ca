import type { NotificationCategory } from '@/api/generated';
import type { Role } from '@/app/navigation/types';
import type { IconName } from '@/components/Icon';

export const categorySections = ['Work', 'People', 'Account'] as const;

type CategoryDefinition = {
  title: string;
  subtitle?: string;
  icon: IconName;
  section: (typeof categorySections)[number];
  /** The only role that receives the category. Defaults to both. */
  role?: Role;
};

/** Every category, in the order of the settings screen. */
export const categories: Record<NotificationCategory, CategoryDefinition> = {
  application_received: {
    title: 'Applicants',
    subtitle: 'When a driver applies or withdraws',
    icon: 'account-arrow-right-outline',
    section: 'Work',
    role: 'employer',
  },
  application_status: {
    title: 'Application updates',
    subtitle: 'When an employer responds',
    icon: 'clipboard-check-outline',
    section: 'Work',
    role: 'driver',
  },
  job_invitation: {
    title: 'Invitations to apply',
    icon: 'email-outline',
    section: 'Work',
    role: 'driver',
  },
  job_alert: {
    title: 'Job alerts',
    subtitle: 'New jobs that match your alerts',
    icon: 'briefcase-search-outline',
    section: 'Work',
    role: 'driver',
  },
  hire_me_card: {
    title: 'Hire-me card',
    subtitle: 'Before your card expires',
    icon: 'card-account-details-star-outline',
    section: 'Work',
    role: 'driver',
  },
  message: { title: 'Messages', icon: 'message-outline', section: 'People' },
  connection: { title: 'Connection requests', icon: 'account-plus-outline', section: 'People' },
  group_reply: {
    title: 'Replies in groups',
    icon: 'account-group-outline',
    section: 'People',
    role: 'driver',
  },
  game_invitation: {
    title: 'Game invitations',
    icon: 'gamepad-variant-outline',
    section: 'People',
    role: 'driver',
  },
  licence_expiry: {
    title: 'Licence reminders',
    subtitle: 'Before your licence expires',
    icon: 'calendar-clock-outline',
    section: 'Account',
    role: 'driver',
  },
  verification: { title: 'Verification results', icon: 'shield-check-outline', section: 'Account' },
  support_reply: { title: 'Replies from support', icon: 'lifebuoy', section: 'Account' },
};

export function listCategories(section: CategoryDefinition['section'], userRole: string) {
  return (Object.keys(categories) as NotificationCategory[]).filter((category) => {
    const definition = categories[category];
    return definition.section === section && (definition.role ?? userRole) === userRole;
  });
}
