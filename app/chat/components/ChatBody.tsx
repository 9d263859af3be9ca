import { StyleSheet, View } from 'react-native';

import type { Contact } from '@/api/generated';
import { LoadFailureNotice } from '@/components/LoadFailure';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/constants/spacing';
import { useAppSelector } from '@/store/hooks';

import type { useMessageHistory } from '../hooks/useMessageHistory';
import { useReadReceipt } from '../hooks/useReadReceipt';
import { selectOutbox } from '../outboxSlice';
import { buildTimeline } from '../timeline';
import { ApplicationBanner } from './ApplicationBanner';
import { ContactIntro } from './ContactIntro';
import { MessageList } from './MessageList';

type ChatBodyProps = { contact: Contact; history: ReturnType<typeof useMessageHistory> };

export function ChatBody({ contact, history }: ChatBodyProps) {
  const { user } = contact;
  const { query, pagingStatus, fetchEarlierPage } = history;
  const outbox = useAppSelector(selectOutbox);
  useReadReceipt(user.id, query.currentData?.messages ?? []);

  return (
    <>
      <ApplicationBanner userId={user.id} />
      {query.isError && query.currentData && (
        <View style={styles.notice}>
          <LoadFailureNotice message="Couldn't check for new messages." onRetry={query.refetch} />
        </View>
      )}
      <QueryView query={query} isScrollable={false} skeleton={<ChatSkeleton />}>
        {(loaded) => {
          const rows = buildTimeline(user.id, loaded, outbox);
          if (rows.length === 0) return <ContactIntro contact={contact} />;
          return (
            <MessageList
              peer={user}
              rows={rows}
              pagingStatus={pagingStatus}
              onFetchEarlier={fetchEarlierPage}
            />
          );
        }}
      </QueryView>
    </>
  );
}

export function ChatSkeleton() {
  return (
    <>
      <Skeleton width="70%" height={64} radius={16} />
      <Skeleton width="45%" height={44} radius={16} />
      <View style={styles.ownSkeleton}>
        <Skeleton width="60%" height={64} radius={16} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  ownSkeleton: { alignItems: 'flex-end' },
});
