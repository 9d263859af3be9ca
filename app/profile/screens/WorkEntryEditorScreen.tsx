import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  useDeleteWorkEntryMutation,
  useGetOwnProfileQuery,
  useSaveWorkEntryMutation,
  type WorkEntry,
} from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { CheckboxField } from '@/components/CheckboxField';
import { EditorLoader } from '@/components/EditorLoader';
import { FormScreen } from '@/components/FormScreen';
import { IconAction } from '@/components/IconAction';
import { RequestSheet } from '@/components/RequestSheet';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';
import { createId } from '@/utils/ids';

import { MonthField } from '../components/MonthField';
import {
  createWorkEntryValues,
  workEntryLimits,
  workEntryMessages,
  workEntrySchema,
} from '../profileForms';

export function WorkEntryEditorScreen({ route }: ScreenProps<'WorkEntryEditor'>) {
  const entryId = route.params?.entryId;
  const title = entryId ? 'Edit job' : 'Add a job';

  const query = useFreshResult(useGetOwnProfileQuery(undefined, freshQueryOptions));

  return (
    <EditorLoader title={title} query={query}>
      {({ workHistory }) => (
        <WorkEntryForm title={title} entry={workHistory.find(({ id }) => id === entryId)} />
      )}
    </EditorLoader>
  );
}

function WorkEntryForm({ title, entry }: { title: string; entry: WorkEntry | undefined }) {
  const navigation = useNavigation();
  const [entryId] = useState(() => entry?.id ?? createId());
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  // A deleted entry has no changes left to discard.
  const isDeletedRef = useRef(false);
  const [saveEntry] = useSaveWorkEntryMutation();
  const [deleteEntry] = useDeleteWorkEntryMutation();
  const form = useForm({
    resolver: zodResolver(workEntrySchema),
    defaultValues: createWorkEntryValues(entry),
  });
  const { control } = form;
  const isCurrent = useWatch({ control, name: 'isCurrent' });

  const submission = useFormSubmit(form, {
    onSubmit: (workEntryRequest) => saveEntry({ entryId, workEntryRequest }).unwrap(),
    onSuccess: () => navigation.goBack(),
    successMessage: 'Work history saved',
    messagesByCode: workEntryMessages,
  });

  function leaveDeletedEntry() {
    isDeletedRef.current = true;
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      control={control}
      submission={{ ...submission, isSaved: () => isDeletedRef.current || submission.isSaved() }}
      submitLabel="Save job"
      actions={
        entry && (
          <IconAction
            icon="trash-can-outline"
            label="Delete this job"
            onPress={() => setIsDeleteOpen(true)}
          />
        )
      }
    >
      <TextField
        control={control}
        name="role"
        label="Job title"
        autoComplete="organization-title"
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="employerName"
        label="Employer"
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <MonthField control={control} name="from" dependentName="to" label="Started" />
      <CheckboxField control={control} name="isCurrent" label="I work here now" />
      {!isCurrent && <MonthField control={control} name="to" label="Ended" />}
      <TextField
        control={control}
        name="description"
        label="What you did (optional)"
        placeholder="Routes, loads, vehicles and your safety record"
        maxGraphemes={workEntryLimits.description.max}
        autoComplete="off"
        multiline
      />
      <RequestSheet
        isOpen={isDeleteOpen}
        title="Delete this job?"
        message="It will be removed from your profile and your CV."
        confirmLabel="Delete"
        sendRequest={() => deleteEntry({ entryId })}
        successMessage="Job deleted"
        onSuccess={leaveDeletedEntry}
        onClose={() => setIsDeleteOpen(false)}
      />
    </FormScreen>
  );
}
