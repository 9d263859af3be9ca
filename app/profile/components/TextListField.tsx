import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import type { FieldProps } from '@/components/FieldFrame/types';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/spacing';

import { parseTextList } from '../profileForms';

type TextListFieldProps<Values extends FieldValues> = FieldProps<Values, string> & {
  suggestions: readonly string[];
  multiline?: boolean;
};

/** A comma-separated list, with suggestions that add themselves to the text. */
export function TextListField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: TextListFieldProps<Values>) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const values = parseTextList(field.value);
  const unusedSuggestions = suggestions.filter(
    (suggestion) => !values.some((value) => value.toLowerCase() === suggestion.toLowerCase()),
  );

  return (
    <View style={styles.field}>
      <TextField {...fieldProps} placeholder="Separate with commas" autoComplete="off" />
      <ChipBar>
        {unusedSuggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            icon="plus"
            role="button"
            onPress={() => field.onChange([...values, suggestion].join(', '))}
          />
        ))}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
