import { StyleSheet, View } from 'react-native';

import type { ThemeColors } from '@/constants/colors';
import { radii } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader announces. */
  label: string;
};

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: 6,
      borderRadius: radii.full,
      overflow: 'hidden',
      backgroundColor: colors.border,
    },
    fill: { height: '100%', backgroundColor: colors.primary },
  });
