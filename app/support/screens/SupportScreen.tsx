import type { ScreenProps } from '@/app/navigation/types';
import { TicketCard } from '@/app/support/components/TicketCard';
import { useTicketList } from '@/app/support/tickets';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const result = useTicketList({});

  return (
    <Screen
      title="Support"
      dataUpdatedAt={result.updatedAt}
      dataLabel="your requests"
      footer={
        <Button
          label="Contact support"
          requiresConnection
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <PagedList
        result={result}
        header={result.items.length > 0 && <Section title="Your requests" />}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        keyExtractor={(ticket) => ticket.id}
        empty={
          <EmptyState
            icon="lifebuoy"
            title="How can we help?"
            message="Tell us about a bug, share an idea or ask about your account. Our replies appear here."
          />
        }
      />
    </Screen>
  );
}
