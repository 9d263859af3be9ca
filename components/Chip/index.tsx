import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LabelIcon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Shows a chevron: pressing opens a list of options. */
  hasMenu?: boolean;
  icon?: IconName;
  /** Defaults to `button` with a menu and `checkbox` without one. */
  role?: 'button' | 'checkbox' | 'radio';
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
};

/** A 36 px pill inside a 44 px touch target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
  icon,
  role = hasMenu ? 'button' : 'checkbox',
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'primary' : 'text';

  return (
    <PressableArea
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <LabelIcon name={icon} size={16} color={color} />}
        <AppText
          variant="secondary"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasMenu && <LabelIcon name="chevron-down" size={16} color={color} />}
      </View>
    </PressableArea>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    target: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: sizes.chip,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: 2,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
    label: { flexShrink: 1 },
    disabled: { opacity: 0.5 },
  });
