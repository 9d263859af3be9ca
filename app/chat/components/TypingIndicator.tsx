import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { useIsPeerTyping } from '../hooks/useTyping';

export function TypingIndicator({ user }: { user: UserSummary }) {
  const styles = useThemedStyles(createStyles);
  if (!useIsPeerTyping(user.id)) return null;

  return (
    <View
      accessible
      role="status"
      aria-label={`${user.displayName} is typing`}
      style={styles.bubble}
    >
      <View style={styles.dot} />
      <View style={styles.dot} />
      <View style={styles.dot} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bubble: {
      alignSelf: 'flex-start',
      flexDirection: 'row',
      gap: spacing.xs,
      marginTop: 6,
      paddingHorizontal: spacing.card,
      paddingVertical: spacing.lg,
      borderRadius: 16,
      borderBottomLeftRadius: spacing.xs,
      backgroundColor: colors.surfaceMuted,
    },
    dot: { width: 9, height: 9, borderRadius: radii.full, backgroundColor: colors.textSecondary },
  });
