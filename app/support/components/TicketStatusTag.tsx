import type { TicketSummary } from '@/api/generated';
import { Tag } from '@/components/Tag';

export function TicketStatusTag({ ticket }: { ticket: TicketSummary }) {
  if (ticket.status === 'closed') return <Tag label="Closed" icon="check" />;
  if (ticket.isAnswered) return <Tag label="Support replied" tone="success" icon="reply" />;
  return <Tag label="Waiting for support" tone="warning" icon="clock-outline" />;
}
