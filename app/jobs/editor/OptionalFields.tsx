import { useWatch, type Control, type FieldValues } from 'react-hook-form';

import { homeTimeLabels, shiftLabels } from '@/app/jobs/labels';
import { CredentialField } from '@/app/licence/CredentialField';
import { LicenceClassField } from '@/app/licence/LicenceClassField';
import { Section } from '@/components/Section';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { createOptions } from '@/constants/labels';

import type { JobFormValues } from './jobSchema';

const homeTimeOptions = createOptions(homeTimeLabels);
const shiftOptions = createOptions(shiftLabels);

/** The requirements and the working pattern, none of which a job needs. */
export function OptionalFields({
  control,
}: {
  control: Control<JobFormValues, unknown, FieldValues>;
}) {
  const cityId = useWatch({ control, name: 'city' })?.id;

  return (
    <>
      <Section title="Requirements (optional)" />
      <LicenceClassField
        control={control}
        name="requiredClass"
        label="Licence class"
        cityId={cityId}
        hint="You and each driver see how they match. Nobody is stopped from applying."
      />
      <CredentialField
        control={control}
        name="requiredCredentials"
        label="Credentials"
        cityId={cityId}
      />
      <TextField
        control={control}
        name="requiredYears"
        label="Years of experience"
        keyboardType="number-pad"
        returnKeyType="done"
      />
      <Section title="Working pattern (optional)" />
      <SelectField
        control={control}
        name="homeTime"
        label="Home time"
        options={homeTimeOptions}
        isClearable
      />
      <SelectField
        control={control}
        name="shift"
        label="Shift"
        options={shiftOptions}
        isClearable
      />
    </>
  );
}
