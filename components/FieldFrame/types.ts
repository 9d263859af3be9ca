import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** The props that bind a field to an entry of type `Value` in a react-hook-form form. */
export type FieldProps<Values extends FieldValues, Value> = {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
  label: string;
};
