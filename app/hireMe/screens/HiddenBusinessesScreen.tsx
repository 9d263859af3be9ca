import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import {
  useGetHiddenBusinessesQuery,
  useUpdateHiddenBusinessesMutation,
  type HiddenBusinesses,
} from '@/api/generated';
import { EditorLoader } from '@/components/EditorLoader';
import { FormIntro } from '@/components/FormIntro';
import { FormScreen } from '@/components/FormScreen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';

import { HiddenBusinessesField, hiddenPageMessages } from '../components/HiddenBusinessesField';

const TITLE = 'Hide your card';

export function HiddenBusinessesScreen() {
  const query = useFreshResult(useGetHiddenBusinessesQuery(undefined, freshQueryOptions));

  return (
    <EditorLoader title={TITLE} query={query}>
      {(hidden) => <HiddenBusinessesForm hidden={hidden} />}
    </EditorLoader>
  );
}

function HiddenBusinessesForm({ hidden }: { hidden: HiddenBusinesses }) {
  const navigation = useNavigation();
  const [updateHiddenBusinesses] = useUpdateHiddenBusinessesMutation();
  const form = useForm({ defaultValues: { hiddenPages: hidden.items } });

  const submission = useFormSubmit(form, {
    onSubmit: ({ hiddenPages }) => {
      const hiddenBusinessesRequest = { hiddenPageIds: hiddenPages.map(({ id }) => id) };
      return updateHiddenBusinesses({ hiddenBusinessesRequest }).unwrap();
    },
    onSuccess: () => navigation.goBack(),
    successMessage: 'Saved',
    messagesByCode: hiddenPageMessages,
    fieldNames: { hiddenPageIds: 'hiddenPages' },
  });

  return (
    <FormScreen title={TITLE} control={form.control} submission={submission} submitLabel="Save">
      <FormIntro
        title="Keep your search quiet"
        message="These businesses won't see your cards, now or later, or when you can start. They aren't told."
      />
      <HiddenBusinessesField
        control={form.control}
        name="hiddenPages"
        label="Hide from"
        suggestions={hidden.suggestions}
      />
    </FormScreen>
  );
}
