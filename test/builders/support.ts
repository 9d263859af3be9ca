import type { TicketDetail } from '@/api/generated';

export function buildTicket(overrides: Partial<TicketDetail> = {}): TicketDetail {
  const createdAt = '2027-01-08T09:00:00Z';
  return {
    id: 'ticket-1',
    category: 'bug',
    preview: 'The app froze',
    status: 'open',
    isAnswered: false,
    updatedAt: createdAt,
    messages: [{ id: 'ticket-1', body: 'The app froze', isFromSupport: false, createdAt }],
    ...overrides,
  };
}
