import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { UserSummary } from '@/api/generated';
import { LoadFailureNotice } from '@/components/LoadFailure';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import type { PagingStatus } from '../hooks/useMessageHistory';
import { isStored, type TimelineMessage, type TimelineRow } from '../timeline';
import { MessageBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';
import { DaySeparator, MessageCaption, SendFailure } from './TimelineCaptions';
import { TypingIndicator } from './TypingIndicator';

// Row 0 is a caption, which a new message can replace, so the position is held by a later row.
const scrollAnchor = { minIndexForVisible: 1, autoscrollToTopThreshold: 120 };

type MessageListProps = {
  peer: UserSummary;
  /** Oldest first. */
  rows: TimelineRow[];
  pagingStatus: PagingStatus;
  onFetchEarlier: () => void;
};

/** The list is inverted, so the latest message stays in view when the keyboard opens. */
export function MessageList({ peer, rows, pagingStatus, onFetchEarlier }: MessageListProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const [menuMessage, setMenuMessage] = useState<TimelineMessage>();
  const lastUnsentKey = rows.findLast(
    (row) => row.type === 'message' && !isStored(row.message),
  )?.key;

  useEffect(() => {
    if (lastUnsentKey) listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [isMotionReduced, lastUnsentKey]);

  const openImage = useCallback(
    (url: string) => navigation.navigate('ImageViewer', { url }),
    [navigation],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: TimelineRow }) => {
      switch (row.type) {
        case 'day':
          return <DaySeparator date={row.date} />;
        case 'caption':
          return <MessageCaption createdAt={row.createdAt} isOwn={row.isOwn} status={row.status} />;
        case 'failure':
          return <SendFailure messageId={row.messageId} errorCode={row.errorCode} />;
        case 'message':
          return (
            <MessageBubble
              message={row.message}
              isOwn={row.isOwn}
              onOpenMenu={setMenuMessage}
              onOpenImage={openImage}
            />
          );
      }
    },
    [openImage],
  );

  const pagingIndicators = {
    idle: null,
    loading: <ActivityIndicator aria-label="Loading earlier messages" color={colors.primary} />,
    failed: (
      <LoadFailureNotice message="Couldn't load earlier messages." onRetry={onFetchEarlier} />
    ),
  };

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={[...rows].reverse()}
        renderItem={renderRow}
        initialNumToRender={24}
        ListHeaderComponent={<TypingIndicator user={peer} />}
        ListFooterComponent={pagingIndicators[pagingStatus]}
        onEndReached={onFetchEarlier}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={scrollAnchor}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuMessage && (
        <MessageMenu
          message={menuMessage}
          peerId={peer.id}
          onClose={() => setMenuMessage(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});
