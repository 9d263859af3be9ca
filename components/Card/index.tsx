import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { PressableArea } from '@/components/PressableArea';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type CardProps = {
  children: ReactNode;
  /** `hero` is the dark gradient; its text uses the `onFill` colour. */
  variant?: 'outline' | 'muted' | 'tinted' | 'hero';
  onPress?: () => void;
  /** What a screen reader announces for a pressable card. Defaults to the card's text. */
  label?: string;
  /**
   * A control in the top right corner, such as a save IconAction. It is a sibling of the pressable
   * area, because a screen reader cannot reach a button inside another button.
   */
  cornerAction?: ReactNode;
  /** Controls under the pressable area; a sibling for the same reason. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  variant = 'outline',
  onPress,
  label,
  cornerAction,
  footer,
  style,
}: CardProps) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, styles[variant], style];
  const fill = variant === 'hero' && <GradientFill gradient="hero" />;

  if (onPress && !cornerAction && !footer) {
    return (
      <PressableArea aria-label={label} onPress={onPress} style={cardStyle}>
        {fill}
        {children}
      </PressableArea>
    );
  }

  return (
    <View style={cardStyle}>
      {fill}
      {onPress ? (
        <PressableArea aria-label={label} onPress={onPress} style={styles.pressableContent}>
          {children}
        </PressableArea>
      ) : (
        children
      )}
      {footer}
      {cornerAction && <View style={styles.cornerAction}>{cornerAction}</View>}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.card, borderRadius: radii.card },
    outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    muted: { backgroundColor: colors.surfaceMuted },
    tinted: { backgroundColor: colors.primarySurface },
    hero: { padding: spacing.lg, borderRadius: radii.hero, overflow: 'hidden' },
    pressableContent: { gap: spacing.sm, margin: -spacing.card, padding: spacing.card },
    cornerAction: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  });
