import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type StatStripProps = { stats: readonly { label: string; value: string | number }[] };

/** Two to four key figures in equal columns. */
export function StatStrip({ stats }: StatStripProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.separated]}>
          <AppText variant="heading" align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
    stat: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 },
    separated: { borderLeftWidth: 1, borderLeftColor: colors.border },
  });
