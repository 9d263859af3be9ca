import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import { toneColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

const defaultIcons = {
  neutral: 'information-outline',
  primary: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

type NoticeProps = {
  /** Bold text before `message`, on the same line. */
  title?: string;
  message?: string;
  tone?: keyof typeof defaultIcons;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** An inline message on a tinted background. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon = defaultIcons[tone],
  action,
  trailing,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="secondary" color={foreground} style={styles.text}>
        {title && (
          <AppText variant="secondary" weight="semibold" color={foreground}>
            {title}
          </AppText>
        )}
        {title && message && ' '}
        {message}
      </AppText>
      {trailing}
      {action && (
        <PressableArea onPress={action.onPress} style={styles.action}>
          <AppText variant="secondary" weight="bold" color={foreground}>
            {action.label}
          </AppText>
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
