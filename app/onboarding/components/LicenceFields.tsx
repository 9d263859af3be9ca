import { useFormContext } from 'react-hook-form';

import { ImageField } from '@/app/media/ImageField';
import { IssuedClassFields } from '@/app/onboarding/components/IssuedClassFields';
import type { DriverValues } from '@/app/onboarding/onboardingForms';
import { DateField } from '@/components/DateField';
import { TextField } from '@/components/TextField';
import { addCalendarDays, getToday } from '@/utils/dates';

export function LicenceFields() {
  const { control } = useFormContext<DriverValues>();

  return (
    <>
      <IssuedClassFields />
      <TextField
        control={control}
        name="licence.number"
        label="Licence number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        control={control}
        name="licence.expiry"
        label="Expiry date"
        minimumDate={addCalendarDays(getToday(), 1)}
      />
      <ImageField
        control={control}
        name="licence.photo"
        label="Licence photo"
        purpose="licence"
        hint="We need it to verify you. You can add it later."
      />
    </>
  );
}
