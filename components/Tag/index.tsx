import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LabelIcon, type IconName } from '@/components/Icon';
import { toneColors, type Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

export type TagProps = { label: string; tone?: Tone; icon?: IconName };

/** A read-only fact or status. For a control, use Chip. */
export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <LabelIcon name={icon} size={14} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** A wrapping row of tags. In a column, it also keeps a single tag from stretching. */
export function TagGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
