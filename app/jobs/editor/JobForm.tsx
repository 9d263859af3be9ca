import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  useCreateJobMutation,
  useUpdateJobMutation,
  type BusinessSummary,
  type City,
  type Country,
  type JobStatus,
} from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { CityField } from '@/app/city/CityField';
import { useNotificationPrompt } from '@/app/notifications/hooks/useNotificationPrompt';
import { ChipField } from '@/components/ChipField';
import { DateField } from '@/components/DateField';
import { FormScreen } from '@/components/FormScreen';
import { HeaderButton } from '@/components/Screen';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { jobTypeOptions, vehicleTypeOptions } from '@/constants/labels';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { getToday } from '@/utils/dates';
import { createId } from '@/utils/ids';
import { notifySuccess } from '@/utils/toast';

import { getLocalCurrency } from './jobFormValues';
import { createJobRequest, jobSchema, type JobFormValues } from './jobSchema';
import { OptionalFields } from './OptionalFields';
import { PayFields } from './PayFields';

/** What the main button does: its label, the status that it saves and its confirmation. */
const mainActions = {
  publish: { label: 'Publish job', status: 'open', message: 'Job published' },
  reopen: { label: 'Reopen job', status: 'open', message: 'Job reopened' },
  saveOpen: { label: 'Save changes', status: 'open', message: 'Job saved' },
  saveClosed: { label: 'Save changes', status: 'closed', message: 'Job saved' },
} as const;

const messagesByCode = {
  pay_range: 'Maximum pay must be at least the minimum.',
  date_in_past: "This date has already ended in the job's city.",
  date_too_late: 'Choose a date within the next year.',
  not_draft: 'This job is already published.',
};

type JobFormProps = {
  title: string;
  /** The job to update. Undefined creates one. */
  jobId?: string;
  action: keyof typeof mainActions;
  defaultValues: JobFormValues;
  pages: BusinessSummary[];
  countries: Country[];
};

export function JobForm({ title, jobId, action, defaultValues, pages, countries }: JobFormProps) {
  const navigation = useNavigation();
  const [createJob] = useCreateJobMutation();
  const [updateJob] = useUpdateJobMutation();
  const promptForNotifications = useNotificationPrompt();
  const [newJobId] = useState(createId);
  const mainAction = mainActions[action];
  const form = useForm({ resolver: zodResolver(jobSchema), defaultValues });
  const { control } = form;

  const submission = useFormSubmit(form, {
    onSubmit: (values) => {
      const jobRequest = createJobRequest(values);
      return jobId
        ? updateJob({ jobId, jobRequest }).unwrap()
        : createJob({ createJobRequest: { ...jobRequest, id: newJobId } }).unwrap();
    },
    onSuccess: ({ status }) => {
      notifySuccess(status === 'draft' ? 'Draft saved' : mainAction.message);
      if (status === 'open') promptForNotifications();
      navigation.goBack();
    },
    messagesByCode,
    fieldNames: { cityId: 'city' },
  });

  function submitWithStatus(status: JobStatus) {
    form.setValue('status', status);
    submission.submit();
  }

  /** The currency and the licence codes belong to a country. */
  function resetCountryValues(city: City, previousCity: City | null) {
    if (city.country === previousCity?.country) return;
    form.setValue('currency', getLocalCurrency(city, countries));
    form.setValue('requiredClass', null);
    form.setValue('requiredCredentials', []);
  }

  const { failure } = submission;
  const mainSubmission = {
    ...submission,
    submit: () => submitWithStatus(mainAction.status),
    // Retry repeats `submit`, which would publish a job that failed to save as a draft.
    failure:
      failure && form.getValues('status') === 'draft'
        ? { ...failure, isRetryable: false }
        : failure,
  };

  return (
    <FormScreen
      title={title}
      actions={
        action === 'publish' && (
          <HeaderButton
            label="Save draft"
            requiresConnection
            isDisabled={submission.isSubmitting}
            onPress={() => submitWithStatus('draft')}
          />
        )
      }
      control={control}
      submission={mainSubmission}
      submitLabel={mainAction.label}
    >
      {pages.length > 1 && (
        <SelectField
          control={control}
          name="pageId"
          label="Business"
          options={pages.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <TextField
        control={control}
        name="title"
        label="Job title"
        autoComplete="off"
        returnKeyType="next"
      />
      <CityField control={control} name="city" label="City" onChange={resetCountryValues} />
      <ChipField control={control} name="jobType" label="Job type" options={jobTypeOptions} />
      <SelectField
        control={control}
        name="vehicleType"
        label="Vehicle"
        placeholder="Choose a vehicle"
        options={vehicleTypeOptions}
      />
      <PayFields control={control} countries={countries} />
      <TextField
        control={control}
        name="description"
        label="Description"
        multiline
        maxGraphemes={textLimits.JobRequest.description.max}
      />
      <DateField
        control={control}
        name="closingDate"
        label="Closing date"
        minimumDate={getToday()}
        hint="Drivers can apply until midnight in the job's city."
      />
      <TextField
        control={control}
        name="openingCount"
        label="Drivers needed"
        keyboardType="number-pad"
        returnKeyType="done"
      />
      <OptionalFields control={control} />
    </FormScreen>
  );
}
