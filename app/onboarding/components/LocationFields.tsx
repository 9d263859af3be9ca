import { useFormContext, useWatch } from 'react-hook-form';

import type { City } from '@/api/generated';
import { CityField } from '@/app/city/CityField';
import { CountryField } from '@/app/city/CountryField';

type LocationValues = { country: string | null; city: City | null };

/** Country and city, kept consistent with each other. */
export function LocationFields() {
  const { control, getValues, setValue } = useFormContext<LocationValues>();
  const country = useWatch({ control, name: 'country' });

  function clearForeignCity(nextCountry: string) {
    if (getValues('city')?.country !== nextCountry) setValue('city', null);
  }

  return (
    <>
      <CountryField control={control} name="country" label="Country" onChange={clearForeignCity} />
      <CityField
        control={control}
        name="city"
        label="City"
        country={country ?? undefined}
        onChange={(city) => setValue('country', city.country)}
      />
    </>
  );
}
