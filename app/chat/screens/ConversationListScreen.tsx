import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useGetInboxCountsQuery, type ConversationSummary } from '@/api/generated';
import { useFindPeopleAction } from '@/app/connections/hooks/useFindPeopleAction';
import { AccountButton } from '@/app/navigation/AccountButton';
import { NotificationBell } from '@/app/notifications/components/NotificationBell';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/store/hooks';
import { formatCount } from '@/utils/text';

import { ConversationRow, ConversationSkeleton } from '../components/ConversationRow';
import { UnsentConversationRow } from '../components/UnsentConversationRow';
import { useConversationList } from '../hooks/useConversationList';
import { selectOutbox, type OutgoingMessage } from '../outboxSlice';

/** Returns the latest failed message to each recipient who has no row in `conversations`. */
function listUnlistedFailures(
  outbox: OutgoingMessage[],
  conversations: ConversationSummary[],
): OutgoingMessage[] {
  const listedIds = new Set(conversations.map(({ peer }) => peer.id));
  const failures = outbox.filter(
    ({ recipientId, errorCode }) => errorCode && !listedIds.has(recipientId),
  );
  return [...new Map(failures.map((message) => [message.recipientId, message])).values()];
}

export function ConversationListScreen() {
  const navigation = useNavigation();
  const result = useConversationList({});
  const unlistedFailures = listUnlistedFailures(useAppSelector(selectOutbox), result.items);
  const requestCount = useGetInboxCountsQuery().data?.requestCount ?? 0;
  const findPeople = useFindPeopleAction();
  const hasRequests = requestCount > 0;

  return (
    <Screen
      title="Messages"
      leading={<AccountButton />}
      actions={<NotificationBell />}
      dataLabel="messages"
      dataUpdatedAt={result.updatedAt}
    >
      <PagedList
        result={result}
        header={
          <>
            <Card variant={hasRequests ? 'tinted' : 'muted'} style={styles.shortcut}>
              <ListRow
                icon={hasRequests ? 'account-plus-outline' : 'message-plus-outline'}
                title={
                  hasRequests ? formatCount(requestCount, 'connection request') : 'New message'
                }
                onPress={() =>
                  navigation.navigate('Connections', {
                    section: hasRequests ? 'incoming' : 'connected',
                  })
                }
              />
            </Card>
            {unlistedFailures.map((message) => (
              <UnsentConversationRow key={message.recipientId} message={message} />
            ))}
          </>
        }
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        keyExtractor={({ peer }) => peer.id}
        skeleton={<ConversationSkeleton />}
        empty={
          unlistedFailures.length === 0 && (
            <EmptyState
              icon="message-outline"
              title="No messages yet"
              message="Once you're connected with someone, you can chat privately here."
              action={findPeople}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ shortcut: { paddingVertical: 0 } });
