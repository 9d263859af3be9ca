import { api, useGetInboxCountsQuery } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/EmptyState';
import { IconAction } from '@/components/IconAction';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { ContactList } from '../components/ContactList';
import { useFindPeopleAction } from '../hooks/useFindPeopleAction';

const useConnectionList = createPagedQuery(api.endpoints.listConnections);

const emptyStates = {
  connected: {
    icon: 'account-multiple-outline',
    title: 'No connections yet',
    message: 'Connect with people to message them privately.',
  },
  incoming: {
    icon: 'account-clock-outline',
    title: 'No requests waiting',
    message: 'When someone asks to connect, you can answer here.',
  },
  outgoing: {
    icon: 'account-arrow-right-outline',
    title: 'No requests sent',
    message: 'Your requests stay here until they are answered.',
  },
} as const;

export function ConnectionsScreen({ navigation, route }: ScreenProps<'Connections'>) {
  const requestedSection = route.params?.section ?? 'connected';
  // A deep link can carry any value.
  const section = Object.hasOwn(emptyStates, requestedSection) ? requestedSection : 'connected';
  const result = useConnectionList({ state: section });
  const requestCount = useGetInboxCountsQuery().data?.requestCount ?? 0;
  const findPeople = useFindPeopleAction();

  const sections = [
    { value: 'connected', label: 'Connected' },
    { value: 'incoming', label: requestCount > 0 ? `Requests ${requestCount}` : 'Requests' },
    { value: 'outgoing', label: 'Sent' },
  ] as const;

  return (
    <Screen
      title="Connections"
      dataUpdatedAt={result.updatedAt}
      actions={<IconAction {...findPeople} icon="account-search-outline" />}
    >
      <ContactList
        result={result}
        header={
          <SegmentedControl
            options={sections}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        }
        empty={<EmptyState {...emptyStates[section]} action={findPeople} />}
      />
    </Screen>
  );
}
