import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { LabelIcon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import { toneColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  /** Limits the text size of a notice that does not scroll away. */
  isPinned?: boolean;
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
  isPinned = false,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isLargeText = useIsLargeText();
  const textProps = {
    variant: 'secondary',
    color: foreground,
    maxFontSizeMultiplier: isPinned ? MAX_PINNED_FONT_SCALE : undefined,
  } as const;

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        isLargeText && styles.wrapping,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <LabelIcon
        name={icon}
        size={18}
        color={foreground}
        maxFontScale={textProps.maxFontSizeMultiplier}
      />
      <AppText {...textProps} style={[styles.text, isLargeText && styles.wideText]}>
        {title && (
          <AppText {...textProps} weight="semibold">
            {title}
          </AppText>
        )}
        {title && message && ' '}
        {message}
      </AppText>
      {trailing}
      {action && (
        <PressableArea onPress={action.onPress} style={styles.action}>
          <AppText {...textProps} weight="bold">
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
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, paddingVertical: 10 },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideText: { minWidth: '65%' },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
