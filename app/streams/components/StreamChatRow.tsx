import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { StreamMessage, UserSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { PressableArea } from '@/components/PressableArea';
import { sizes, spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { getFirstName, isolateName } from '@/utils/names';

type StreamChatRowProps = {
  message: StreamMessage;
  isFromHost: boolean;
  /** Must keep its identity, so that a new message renders only its own row. */
  onSelectAuthor: (author: UserSummary) => void;
};

export const StreamChatRow = memo(function StreamChatRow(props: StreamChatRowProps) {
  const { message, isFromHost, onSelectAuthor } = props;
  const { author, body } = message;
  const isOwn = useCurrentUser().id === author.id;

  return (
    <PressableArea
      aria-label={`${author.displayName}: ${body}`}
      disabled={isOwn}
      onPress={() => onSelectAuthor(author)}
      style={styles.row}
    >
      <Avatar id={author.id} name={author.displayName} imageUrl={author.photoUrl} size={28} />
      <AppText variant="secondary" color="onFill" style={styles.text}>
        <AppText variant="secondary" weight="bold" color={isFromHost ? 'brandAccent' : 'onFill'}>
          {isolateName(getFirstName(author.displayName))}
          {isFromHost && ' (host)'}
        </AppText>{' '}
        {body}
      </AppText>
    </PressableArea>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
