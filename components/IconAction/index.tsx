import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { appendUnreadCount, CountBadge } from '@/components/CountBadge';
import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import type { ColorName, ThemeColors } from '@/constants/colors';
import { radii, sizes } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const iconColors = {
  plain: 'text',
  outline: 'primary',
  muted: 'text',
  primary: 'onFill',
  danger: 'onFill',
} as const satisfies Record<string, ColorName>;

type IconActionProps = {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  /** `outline` is a rounded square; `muted`, `primary` and `danger` are filled circles. */
  variant?: keyof typeof iconColors;
  color?: ColorName;
  /** Width and height of the control. */
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconAction({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = iconColors[variant],
  size = variant === 'outline' ? sizes.button : sizes.touchTarget,
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconActionProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableArea
      aria-label={appendUnreadCount(label, badgeCount)}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.control,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <GradientFill />}
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableArea>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    control: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
    plain: {},
    outline: { borderRadius: radii.button, borderWidth: 1, borderColor: colors.primary },
    muted: { backgroundColor: colors.surfaceMuted },
    primary: { overflow: 'hidden' },
    danger: { backgroundColor: colors.dangerFill },
    disabled: { opacity: 0.4 },
    badge: { position: 'absolute', top: 3, right: 1 },
  });
