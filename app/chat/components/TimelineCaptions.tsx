import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LabelIcon } from '@/components/Icon';
import { spacing } from '@/constants/spacing';
import { useAppDispatch } from '@/store/hooks';
import { formatTime } from '@/utils/dates';

import { formatDay } from '../formatDay';
import { sendRetried } from '../outboxSlice';
import type { DeliveryStatus } from '../timeline';

const statusMarks = {
  sending: { label: 'Sending', icon: 'clock-outline', color: 'textSecondary' },
  sent: { label: 'Sent', icon: 'check', color: 'textSecondary' },
  seen: { label: 'Seen', icon: 'check-all', color: 'primary' },
} as const;

const failureMessages: Partial<Record<string, string>> = {
  not_connected: "Not sent: you're not connected",
  rate_limited: 'Not sent: too many messages',
  body_too_large: 'Not sent: too large',
};

export const DaySeparator = memo(function DaySeparator({ date }: { date: string }) {
  return (
    <AppText
      role="heading"
      variant="caption"
      weight="semibold"
      color="textSecondary"
      align="center"
      style={styles.day}
    >
      {formatDay(date)}
    </AppText>
  );
});

type MessageCaptionProps = { createdAt: string; isOwn: boolean; status?: DeliveryStatus };

/** The time under a group of messages, and the delivery status of the viewer's latest. */
export const MessageCaption = memo(function MessageCaption(props: MessageCaptionProps) {
  const { createdAt, isOwn, status } = props;
  const mark = status && statusMarks[status];

  return (
    <View style={[styles.row, styles.caption, isOwn && styles.own]}>
      <AppText variant="caption" color="textSecondary">
        {mark ? `${formatTime(createdAt)} · ${mark.label}` : formatTime(createdAt)}
      </AppText>
      {mark && <LabelIcon name={mark.icon} size={16} color={mark.color} />}
    </View>
  );
});

type SendFailureProps = { messageId: string; errorCode: string };

export function SendFailure({ messageId, errorCode }: SendFailureProps) {
  const dispatch = useAppDispatch();

  return (
    <View style={[styles.row, styles.own]}>
      <LabelIcon name="alert-circle-outline" size={16} color="danger" />
      <AppText role="alert" variant="caption" color="danger" style={styles.failureText}>
        {failureMessages[errorCode] ?? 'Not sent'}
      </AppText>
      <Button
        label="Retry"
        variant="text"
        size="small"
        requiresConnection
        onPress={() => dispatch(sendRetried(messageId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xs, paddingTop: 6, paddingBottom: spacing.sm },
  own: { justifyContent: 'flex-end' },
  failureText: { flexShrink: 1, marginRight: spacing.sm },
});
