import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonAction } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { toneColors, type Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonAction;
  tone?: Tone;
};

export function EmptyState({ icon, title, message, action, tone = 'primary' }: EmptyStateProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isLargeText = useIsLargeText();
  const circleSize = isLargeText ? 72 : 128;
  const textStyle = [styles.text, isLargeText && styles.wideText];

  return (
    <View style={[styles.container, isLargeText && styles.compact]}>
      <View
        style={[
          styles.iconCircle,
          { width: circleSize, height: circleSize, backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} size={circleSize / 2} color={foreground} />
      </View>
      <AppText role="heading" variant="sheetTitle" align="center" style={textStyle}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={textStyle}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: 36,
    paddingBottom: spacing.lg,
  },
  compact: { paddingHorizontal: 0, paddingTop: spacing.sm },
  iconCircle: {
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { width: '100%', maxWidth: 320 },
  wideText: { maxWidth: '100%' },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.md },
});
