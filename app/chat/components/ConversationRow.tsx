import { useNavigation } from '@react-navigation/native';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConversationSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { appendUnreadCount, CountBadge } from '@/components/CountBadge';
import { PressableArea } from '@/components/PressableArea';
import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAppSelector } from '@/store/hooks';
import { formatTime, getCalendarDate, getToday } from '@/utils/dates';

import { selectDraft } from '../draftSlice';
import { formatDay } from '../formatDay';
import { selectOutbox } from '../outboxSlice';

const AVATAR_SIZE = 52;

function describeLastMessage({ preview, hasImage, isOwnMessage }: ConversationSummary): string {
  if (!preview && !hasImage) return 'This message was removed';
  return `${isOwnMessage ? 'You: ' : ''}${preview || 'Photo'}`;
}

type ConversationRowProps = {
  conversation: ConversationSummary;
  /** Replaces opening the chat. */
  onPress?: () => void;
};

/** Compares by value, because a refetch that reorders the list copies every moved conversation. */
function arePropsEqual(previous: ConversationRowProps, next: ConversationRowProps): boolean {
  return copyWithStructuralSharing(previous, next) === previous;
}

export const ConversationRow = memo(function ConversationRow(props: ConversationRowProps) {
  const { peer, businessName, lastMessageAt, unreadCount } = props.conversation;
  const navigation = useNavigation();
  const draft = useAppSelector((state) => selectDraft(state, peer.id));
  const hasFailedMessage = useAppSelector((state) =>
    selectOutbox(state).some(({ recipientId, errorCode }) => recipientId === peer.id && errorCode),
  );
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  const isUnread = unreadCount > 0;
  const date = getCalendarDate(lastMessageAt);
  const time = date === getToday() ? formatTime(lastMessageAt) : formatDay(date);

  function getPreview() {
    if (hasFailedMessage) return { text: 'Message not sent', color: 'danger' } as const;
    if (draft && !isUnread) {
      return { text: `Draft: ${draft.text.trim() || 'Photo'}`, color: 'primary' } as const;
    }
    const text = describeLastMessage(props.conversation);
    return { text, color: isUnread ? 'text' : 'textSecondary' } as const;
  }
  const preview = getPreview();

  return (
    <PressableArea
      aria-label={`${appendUnreadCount(peer.displayName, unreadCount)}, ${preview.text}, ${time}`}
      onPress={props.onPress ?? (() => navigation.navigate('Chat', { userId: peer.id }))}
      style={[styles.row, isLargeText && styles.topAligned]}
    >
      <Avatar id={peer.id} name={peer.displayName} imageUrl={peer.photoUrl} size={AVATAR_SIZE} />
      <View style={styles.lines}>
        <View style={!isLargeText && styles.line}>
          <AppText weight="semibold" numberOfLines={lineCount} style={!isLargeText && styles.text}>
            {peer.displayName}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'primary' : 'textSecondary'}>
            {time}
          </AppText>
        </View>
        {businessName ? (
          <AppText variant="caption" weight="medium" color="textSecondary" numberOfLines={1}>
            {businessName}
          </AppText>
        ) : null}
        <View style={styles.line}>
          <AppText
            variant="secondary"
            weight={isUnread ? 'semibold' : undefined}
            color={preview.color}
            numberOfLines={lineCount}
            style={styles.text}
          >
            {preview.text}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </PressableArea>
  );
}, arePropsEqual);

export function ConversationSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.full} />
      <View style={[styles.lines, styles.skeletonLines]}>
        <Skeleton width="45%" />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  topAligned: { alignItems: 'flex-start' },
  lines: { flex: 1, gap: 2 },
  skeletonLines: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
