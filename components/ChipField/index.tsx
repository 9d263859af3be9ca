import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FieldContainer } from '@/components/FieldContainer';
import { FieldError } from '@/components/FieldError';
import { FieldGroup } from '@/components/FieldGroup';
import type { FieldProps } from '@/components/FieldFrame/types';
import type { IconName } from '@/components/Icon';
import { spacing } from '@/constants/spacing';

type ChipFieldProps<Values extends FieldValues> = FieldProps<Values, string | string[] | null> & {
  options: readonly { value: string; label: string; icon?: IconName }[];
  hint?: string;
  /** Leaves `label` to screen readers, when a group label above already covers the chips. */
  isLabelHidden?: boolean;
};

/** A choice among a few options: several if the form's value is an array, otherwise one. */
export function ChipField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  hint,
  isLabelHidden = false,
}: ChipFieldProps<Values>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const isMultiple = Array.isArray(field.value);
  const selectedValues: (string | null)[] = [field.value].flat();

  function selectValue(value: string) {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    const toggledValues = selectedValues.includes(value) ? otherValues : [...otherValues, value];
    field.onChange(isMultiple ? toggledValues : value);
  }

  const chips = (
    <>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} hint={hint} />
    </>
  );

  return (
    <FieldContainer ref={ref}>
      {isLabelHidden ? chips : <FieldGroup label={label}>{chips}</FieldGroup>}
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
