import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Contact, MessageHistory } from '@/api/generated';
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

const emptyHistory: MessageHistory = { messages: [], peerReadSequence: 0 };

export function ChatBody({ contact, history }: ChatBodyProps) {
  const { user } = contact;
  const { query, pagingStatus, fetchEarlierPage } = history;
  const outbox = useAppSelector(selectOutbox);
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible);
  const loadedHistory = query.currentData ?? emptyHistory;
  const rows = buildTimeline(user.id, loadedHistory, outbox);
  useReadReceipt(user.id, loadedHistory.messages);

  // An unsent message shows even while the history is loading or has failed to load.
  const shownRows = query.currentData || rows.length > 0 ? rows : undefined;

  return (
    <>
      {!isKeyboardOpen && <ApplicationBanner userId={user.id} />}
      {query.isError && shownRows && (
        <View style={styles.notice}>
          <LoadFailureNotice message="Couldn't check for new messages." onRetry={query.refetch} />
        </View>
      )}
      <QueryView
        query={{ ...query, currentData: shownRows }}
        isScrollable={false}
        skeleton={<ChatSkeleton />}
      >
        {() =>
          rows.length === 0 ? (
            <ContactIntro contact={contact} />
          ) : (
            <MessageList
              peer={user}
              rows={rows}
              pagingStatus={pagingStatus}
              onFetchEarlier={fetchEarlierPage}
            />
          )
        }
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
