import { useController, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SignInValues } from '@/app/auth/signInForm';
import { AppText } from '@/components/AppText';
import { LabelIcon } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const roleOptions = [
  { role: 'driver', icon: 'steering', label: 'A driver', hint: 'Find work and meet other drivers' },
  {
    role: 'employer',
    icon: 'domain',
    label: 'An employer',
    hint: 'Post jobs and hire verified drivers',
  },
] as const;

export function RoleField({ control }: { control: Control<SignInValues, unknown, FieldValues> }) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { field } = useController({ control, name: 'role' });

  return (
    <View role="radiogroup" aria-label="I am" style={[styles.options, !isLargeText && styles.row]}>
      {roleOptions.map(({ role, icon, label, hint }) => {
        const isSelected = field.value === role;
        return (
          <PressableArea
            key={role}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={hint}
            onPress={() => field.onChange(role)}
            style={[styles.option, !isLargeText && styles.column, isSelected && styles.selected]}
          >
            <LabelIcon name={icon} size={28} color={isSelected ? 'primary' : 'textSecondary'} />
            <AppText variant="heading">{label}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {hint}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    options: { gap: spacing.md },
    row: { flexDirection: 'row' },
    column: { flex: 1 },
    option: {
      gap: spacing.sm,
      padding: spacing.card,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selected: {
      padding: spacing.card - 1,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primarySurface,
    },
  });
