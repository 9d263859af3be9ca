import { useWatch, type Control, type FieldValues } from 'react-hook-form';

import { isNationalNumber, type SignInValues } from '@/app/auth/signInForm';
import { CountryField } from '@/app/city/CountryField';

type PhoneCountryFieldProps = { control: Control<SignInValues, unknown, FieldValues> };

/** Appears once the contact field holds a phone number without a calling code. */
export function PhoneCountryField({ control }: PhoneCountryFieldProps) {
  const isVisible = useWatch({ control, name: 'contact', compute: isNationalNumber });

  return (
    isVisible && <CountryField control={control} name="country" label="Country" hasCallingCodes />
  );
}
