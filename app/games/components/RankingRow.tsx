import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type RankingRowProps = { rank?: number; user: UserSummary; result: string };

export function RankingRow({ rank, user, result }: RankingRowProps) {
  const isOwn = useCurrentUser().id === user.id;
  const isLargeText = useIsLargeText();

  return (
    <View role="listitem" accessible style={styles.row}>
      <AppText weight="bold" color="primary" style={styles.rank}>
        {rank ?? '–'}
      </AppText>
      <Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} size={32} />
      <View style={[styles.text, !isLargeText && styles.textRow]}>
        <AppText
          weight={isOwn ? 'semibold' : undefined}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.name}
        >
          {user.displayName}
        </AppText>
        <AppText variant="secondary" color="textSecondary" style={styles.result}>
          {result}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 44 },
  rank: { minWidth: 22, fontVariant: ['tabular-nums'] },
  text: { flex: 1, paddingVertical: spacing.xs },
  textRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  result: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
