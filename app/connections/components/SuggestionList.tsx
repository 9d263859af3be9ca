import { useListDriverSuggestionsQuery } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';

import { ContactRow } from './ContactRow';

export function SuggestionList() {
  const query = useListDriverSuggestionsQuery();

  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length > 0 ? (
          <Section title="Drivers you may know">
            {items.map((contact) => (
              <ContactRow key={contact.user.id} contact={contact} />
            ))}
          </Section>
        ) : (
          <EmptyState
            icon="account-search-outline"
            title="No suggestions yet"
            message="Search by name, or choose a city."
          />
        )
      }
    </QueryView>
  );
}
