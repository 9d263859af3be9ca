import { AccountButton } from '@/app/navigation/AccountButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function FeedScreen() {
  return (
    <Screen title="Feed" leading={<AccountButton />} isScrollable>
      <EmptyState
        icon="account-group-outline"
        title="Join a group to see posts"
        message="Groups are where drivers swap tips, warnings and work."
      />
    </Screen>
  );
}
