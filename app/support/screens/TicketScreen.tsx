import { useGetTicketQuery } from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { TicketReplyButton } from '@/app/support/components/TicketReplyButton';
import { TicketThread } from '@/app/support/components/TicketThread';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const { ticketId } = route.params;
  // A notification opens this screen for a reply that the cached copy lacks.
  const query = useGetTicketQuery({ ticketId }, { refetchOnMountOrArgChange: true });

  return (
    <Screen
      title="Your request"
      dataUpdatedAt={query.fulfilledTimeStamp}
      dataLabel="messages"
      footer={getAccessibleData(query) && <TicketReplyButton ticketId={ticketId} />}
    >
      <QueryView query={query} notFound={{ title: "We can't find this request" }}>
        {(ticket) => <TicketThread ticket={ticket} />}
      </QueryView>
    </Screen>
  );
}
