import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/FieldFrame/types';
import { TextField } from '@/components/TextField';

/** The driver's years of driving experience, held in the form as text. */
export function ExperienceField<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values, string>, 'control' | 'name'>) {
  return (
    <TextField
      control={control}
      name={name}
      label="Years of experience"
      hint="How long you've driven for work. Left empty, it shows as under a year."
      keyboardType="number-pad"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
