import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/FieldFrame/types';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { PickerField } from '@/components/PickerField';

type SelectFieldProps<Values extends FieldValues> = FieldProps<Values, string | string[] | null> & {
  options: readonly Option<string>[];
  placeholder?: string;
  hint?: string;
  /** Adds a search bar to the sheet. */
  searchPlaceholder?: string;
  /** Offers Clear, which sets a single choice to null. */
  isClearable?: boolean;
};

/** A choice made in a sheet: of several options if the form's value is an array, otherwise one. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  placeholder,
  hint,
  searchPlaceholder,
  isClearable = false,
}: SelectFieldProps<Values>) {
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const value = field.value as string | string[] | null;
  const selectedOptions = options.filter((option) => [value].flat().includes(option.value));

  return (
    <>
      <PickerField
        ref={ref}
        label={label}
        valueText={selectedOptions.map((option) => option.label).join(', ')}
        placeholder={placeholder}
        hint={hint}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string>
        {...(Array.isArray(value) ? { isMultiple: true, value } : { value })}
        isOpen={isOpen}
        title={label}
        options={options}
        searchPlaceholder={searchPlaceholder}
        onChange={field.onChange}
        onClear={isClearable ? () => field.onChange(null) : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
