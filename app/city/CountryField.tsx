import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useListCountriesQuery } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import type { FieldProps } from '@/components/FieldFrame/types';
import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/OptionSheet';
import { PickerField } from '@/components/PickerField';

type CountryFieldProps<Values extends FieldValues> = FieldProps<Values, string | null> & {
  /** Shows "+44" after each name, for a phone number. */
  hasCallingCodes?: boolean;
  onChange?: (country: string) => void;
};

/** A country, held in the form as its ISO 3166-1 alpha-2 code. */
export function CountryField<Values extends FieldValues>({
  control,
  name,
  label,
  hasCallingCodes = false,
  onChange,
}: CountryFieldProps<Values>) {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const { data, error, refetch } = useListCountriesQuery();

  if (error && !data) {
    return (
      <Notice
        tone="warning"
        title="Countries didn't load."
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }

  const options = (data?.items ?? []).map((country) => ({
    value: country.code,
    label: hasCallingCodes ? `${country.name} (+${country.callingCode})` : country.name,
  }));

  return (
    <>
      <PickerField
        label={label}
        valueText={options.find(({ value }) => value === field.value)?.label}
        placeholder={data ? 'Choose a country' : 'Loading…'}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string>
        isOpen={isOpen && data !== undefined}
        title={label}
        searchPlaceholder="Search countries"
        options={options}
        value={field.value}
        onChange={(country: string) => {
          field.onChange(country);
          onChange?.(country);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
