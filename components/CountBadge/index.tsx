import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const MAX_COUNT = 99;

type CountBadgeProps = { count: number; style?: StyleProp<ViewStyle> };

/** An unread count. The parent control announces it; see `appendUnreadCount`. */
export function CountBadge({ count, style }: CountBadgeProps) {
  const styles = useThemedStyles(createStyles);
  if (count <= 0) return null;

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="tabLabel" weight="bold" color="onFill" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

/** Returns the accessibility label of a control that shows a CountBadge. */
export function appendUnreadCount(label: string, count: number): string {
  return count > 0 ? `${label}, ${count} unread` : label;
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      height: 18,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.dangerFill,
    },
  });
