import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type FieldFrameProps = {
  label: string;
  isFocused?: boolean;
  hasError?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
};

/** The bordered box of a field, with its label inside. The control inside names itself. */
export function FieldFrame({ label, isFocused, hasError, trailing, children }: FieldFrameProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.frame}>
      <View style={[styles.border, isFocused && styles.focused, hasError && styles.invalid]} />
      <View style={styles.content}>
        <AppText variant="caption" color="textSecondary" aria-hidden>
          {label}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.input,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    // A separate layer, so that a thicker border does not move the text.
    border: {
      ...StyleSheet.absoluteFill,
      pointerEvents: 'none',
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
    },
    focused: { borderWidth: 2, borderColor: colors.primary },
    invalid: { borderWidth: 2, borderColor: colors.danger },
    content: { flex: 1, gap: 2 },
  });
