import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { LabelIcon } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { alertKinds } from '../alertKinds';
import type { CurrentAlert } from '../hooks/useCurrentAlerts';

const textProps = {
  variant: 'secondary',
  color: 'warning',
  maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE,
} as const;

type AlertBannerProps = { alerts: readonly CurrentAlert[]; onPress: () => void };

/** The newest alert, with the number of others. */
export function AlertBanner({ alerts, onPress }: AlertBannerProps) {
  const styles = useThemedStyles(createStyles);
  const [alert, ...olderAlerts] = alerts;
  if (!alert) return null;

  return (
    <PressableArea
      aria-live="polite"
      accessibilityHint="Shows all traffic alerts"
      onPress={onPress}
      style={styles.banner}
    >
      <LabelIcon
        name={alertKinds[alert.kind].icon}
        size={20}
        color="warning"
        maxFontScale={MAX_PINNED_FONT_SCALE}
      />
      <AppText {...textProps} numberOfLines={2} style={styles.text}>
        <AppText {...textProps} weight="semibold">
          {alertKinds[alert.kind].label}
        </AppText>
        {alert.note ? ` · ${alert.note}` : ''}
      </AppText>
      <AppText {...textProps}>
        {alert.ageLabel}
        {olderAlerts.length > 0 ? ` · +${olderAlerts.length}` : ''}
      </AppText>
    </PressableArea>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
      backgroundColor: colors.warningSurface,
    },
    text: { flex: 1 },
  });
