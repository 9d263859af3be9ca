import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { CountryPicker } from '@/app/city/CountryPicker';
import { LicenceClassField } from '@/app/licence/LicenceClassField';
import { getJurisdiction } from '@/app/licence/licenceCodes';
import type { DriverValues } from '@/app/onboarding/onboardingForms';

/** The jurisdictions of the licence catalogue that are not countries. */
const regionOptions = [
  { value: 'CA-ON', label: 'Canada (Ontario)' },
  { value: 'EU', label: 'European Union or EEA' },
];

/** Where the licence was issued, by default in the driver's city, and its classes there. */
export function IssuedClassFields() {
  const { control, getValues, setValue } = useFormContext<DriverValues>();
  const city = useWatch({ control, name: 'city' });
  // Not a form value: each class code carries its jurisdiction.
  const [jurisdiction, setJurisdiction] = useState(
    () => getValues('licence.classes').map(getJurisdiction)[0],
  );
  const selectedValue = jurisdiction ?? city?.country;

  function changeJurisdiction(nextJurisdiction: string) {
    if (nextJurisdiction !== selectedValue) setValue('licence.classes', [], { shouldDirty: true });
    setJurisdiction(nextJurisdiction);
  }

  return (
    <>
      <CountryPicker
        label="Issued in"
        value={selectedValue}
        extraOptions={regionOptions}
        onChange={changeJurisdiction}
      />
      <LicenceClassField
        // The key discards text that was typed for the previous jurisdiction.
        key={selectedValue}
        control={control}
        name="licence.classes"
        label="Licence classes"
        cityId={city?.id}
        jurisdiction={jurisdiction}
      />
    </>
  );
}
