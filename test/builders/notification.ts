import type { InboxNotification, LocalNotice } from '@/api/generated';

export function buildNotification(overrides: Partial<InboxNotification> = {}): InboxNotification {
  return {
    id: 'notification-1',
    category: 'application_status',
    title: "You're shortlisted",
    body: 'Pennine Freight shortlisted you for Class 1 night trunker.',
    linkPath: '/applications/application-1',
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildNotice(overrides: Partial<LocalNotice> = {}): LocalNotice {
  return {
    id: 'notification-1',
    title: 'Highbeam',
    body: 'You have a new update.',
    linkPath: '/applications/application-1',
    channelId: 'updates',
    ...overrides,
  };
}
