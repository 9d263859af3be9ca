import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

import { ContactList } from '../components/ContactList';

const useBlockedUserList = createPagedQuery(api.endpoints.listBlockedUsers);

export function BlockedUsersScreen() {
  const result = useBlockedUserList({});

  return (
    <Screen title="Blocked users" dataUpdatedAt={result.updatedAt}>
      <ContactList
        result={result}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="You haven't blocked anyone"
            message="To block someone, open the menu on their profile or in your chat with them."
          />
        }
      />
    </Screen>
  );
}
