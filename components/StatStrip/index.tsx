import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type StatStripProps = { stats: readonly { label: string; value: string | number }[] };

/** Two to four key figures in equal columns, which wrap with large text. */
export function StatStrip({ stats }: StatStripProps) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.strip, isLargeText && styles.wrappingStrip]}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={isLargeText ? styles.wrappingStat : [styles.stat, index > 0 && styles.separated]}
        >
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
    wrappingStrip: { flexWrap: 'wrap', rowGap: spacing.md },
    wrappingStat: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingHorizontal: spacing.sm },
    separated: { borderLeftWidth: 1, borderLeftColor: colors.border },
  });
