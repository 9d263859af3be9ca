import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  useCreateGroupMutation,
  useGetGroupQuery,
  useUpdateGroupMutation,
  type GroupDetail,
} from '@/api/generated';
import { CityField } from '@/app/city/CityField';
import type { ScreenProps } from '@/app/navigation/types';
import { ChipField } from '@/components/ChipField';
import { EditorLoader } from '@/components/EditorLoader';
import { FormScreen } from '@/components/FormScreen';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';
import { createId } from '@/utils/ids';

import { createGroupValues, groupLimits, groupSchema } from '../groupForm';
import { groupMessagesByCode } from '../groupText';

const scopeOptions = [
  { value: 'local', label: 'Local', icon: 'map-marker-outline' },
  { value: 'global', label: 'Global', icon: 'earth' },
] as const;

const scopeHints = {
  local: 'Suggested to drivers near its city. Any driver can join.',
  global: 'Suggested to drivers everywhere. Any driver can join.',
};

export function GroupEditorScreen({ route, navigation }: ScreenProps<'GroupEditor'>) {
  const groupId = route.params?.groupId;
  const query = useFreshResult(
    useGetGroupQuery(groupId ? { groupId } : skipToken, freshQueryOptions),
  );

  if (!groupId) {
    return <GroupForm onSaved={({ id }) => navigation.replace('Group', { groupId: id })} />;
  }
  return (
    <EditorLoader title="Edit group" query={query}>
      {(group) => <GroupForm group={group} onSaved={() => navigation.goBack()} />}
    </EditorLoader>
  );
}

type GroupFormProps = { group?: GroupDetail; onSaved: (group: GroupDetail) => void };

function GroupForm({ group, onSaved }: GroupFormProps) {
  const [createGroup] = useCreateGroupMutation();
  const [updateGroup] = useUpdateGroupMutation();
  const [newId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(groupSchema),
    defaultValues: createGroupValues(group),
  });
  const { control } = form;
  const scope = useWatch({ control, name: 'scope' });
  const submission = useFormSubmit(form, {
    onSubmit: (groupInput) =>
      group
        ? updateGroup({ groupId: group.id, groupInput }).unwrap()
        : createGroup({ createGroupRequest: { id: newId, ...groupInput } }).unwrap(),
    onSuccess: onSaved,
    successMessage: group ? 'Group saved' : 'Group created',
    messagesByCode: groupMessagesByCode,
    fieldNames: { cityId: 'city' },
  });

  return (
    <FormScreen
      title={group ? 'Edit group' : 'New group'}
      control={control}
      submission={submission}
      submitLabel={group ? 'Save changes' : 'Create group'}
    >
      <TextField
        control={control}
        name="name"
        label="Group name"
        maxGraphemes={groupLimits.name.max}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
      />
      <ChipField
        control={control}
        name="scope"
        label="Who is it for?"
        options={scopeOptions}
        hint={scopeHints[scope]}
      />
      {scope === 'local' && <CityField control={control} name="city" label="City" />}
      <TextField
        control={control}
        name="description"
        label="Description (optional)"
        maxGraphemes={groupLimits.description.max}
        multiline
      />
    </FormScreen>
  );
}
