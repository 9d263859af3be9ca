import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldContainer } from '@/components/FieldContainer';
import { FieldError } from '@/components/FieldError';
import type { FieldProps } from '@/components/FieldFrame/types';
import { LabelIcon } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import { sizes, spacing } from '@/constants/spacing';

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, boolean>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const isChecked: boolean = field.value;
  const uncheckedColor = fieldState.invalid ? 'danger' : 'inputBorder';

  return (
    <FieldContainer ref={ref}>
      <PressableArea
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <LabelIcon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={isChecked ? 'primary' : uncheckedColor}
        />
        <AppText style={styles.label}>{label}</AppText>
      </PressableArea>
      <FieldError message={fieldState.error?.message} />
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
