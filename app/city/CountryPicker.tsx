import { useState } from 'react';

import { useListCountriesQuery } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import type { FieldRef } from '@/components/FieldContainer';
import { Notice } from '@/components/Notice';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { PickerField } from '@/components/PickerField';

type CountryPickerProps = {
  ref?: FieldRef;
  label: string;
  /** An ISO 3166-1 alpha-2 code, or the value of one of `extraOptions`. */
  value: string | null | undefined;
  onChange: (country: string) => void;
  errorMessage?: string;
  /** Shows "+44" after each name, for a phone number. */
  hasCallingCodes?: boolean;
  /** Listed after the countries. */
  extraOptions?: Option<string>[];
};

/** A choice of country that is not bound to a form. */
export function CountryPicker({
  ref,
  label,
  value,
  onChange,
  errorMessage,
  hasCallingCodes = false,
  extraOptions = [],
}: CountryPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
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

  const countryOptions = (data?.items ?? []).map((country) => ({
    value: country.code,
    label: hasCallingCodes ? `${country.name} (+${country.callingCode})` : country.name,
  }));
  const options = [...countryOptions, ...extraOptions];

  return (
    <>
      <PickerField
        ref={ref}
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={data ? 'Choose a country' : 'Loading…'}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string>
        isOpen={isOpen && data !== undefined}
        title={label}
        searchPlaceholder="Search countries"
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
