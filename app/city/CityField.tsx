import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { City } from '@/api/generated';
import { CityPickerSheet } from '@/app/city/CityPickerSheet';
import { formatCity } from '@/app/city/formatCity';
import type { FieldProps } from '@/components/FieldFrame/types';
import { PickerField } from '@/components/PickerField';

type CityFieldProps<Values extends FieldValues> = FieldProps<Values, City | null> & {
  /** Restricts the search to one country. */
  country?: string;
  hint?: string;
  onChange?: (city: City, previousCity: City | null) => void;
};

/** A city, held in the form as the whole `City`. Requests take its `id`. */
export function CityField<Values extends FieldValues>({
  control,
  name,
  label,
  country,
  hint,
  onChange,
}: CityFieldProps<Values>) {
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const city = field.value as City | null;

  return (
    <>
      <PickerField
        ref={ref}
        label={label}
        valueText={city ? formatCity(city) : undefined}
        placeholder="Choose a city"
        hint={hint}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <CityPickerSheet
        isOpen={isOpen}
        title={label}
        country={country}
        onSelect={(selectedCity) => {
          field.onChange(selectedCity);
          onChange?.(selectedCity, city);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
