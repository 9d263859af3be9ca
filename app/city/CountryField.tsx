import { useController, type FieldValues } from 'react-hook-form';

import { CountryPicker } from '@/app/city/CountryPicker';
import type { FieldProps } from '@/components/FieldFrame/types';

type CountryFieldProps<Values extends FieldValues> = FieldProps<Values, string | null> & {
  /** Shows "+44" after each name, for a phone number. */
  hasCallingCodes?: boolean;
  onChange?: (country: string) => void;
};

/** A country, held in the form as its ISO 3166-1 alpha-2 code. */
export function CountryField<Values extends FieldValues>({
  control,
  name,
  onChange,
  ...pickerProps
}: CountryFieldProps<Values>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  return (
    <CountryPicker
      {...pickerProps}
      ref={ref}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={(country) => {
        field.onChange(country);
        onChange?.(country);
      }}
    />
  );
}
