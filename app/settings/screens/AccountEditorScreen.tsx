import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';

import {
  useGetCurrentUserQuery,
  useUpdateAccountMutation,
  type CurrentUser,
} from '@/api/generated';
import { CityField } from '@/app/city/CityField';
import { resolveMediaId } from '@/app/media/formImage';
import { ImageField } from '@/app/media/ImageField';
import { NameField } from '@/app/onboarding/components/NameField';
import { EditorLoader } from '@/components/EditorLoader';
import { FormScreen } from '@/components/FormScreen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';
import { useAppDispatch } from '@/store/hooks';
import { userUpdated } from '@/store/sessionSlice';

import { accountSchema, createAccountValues } from '../accountForm';

const TITLE = 'Your details';

/** Edits an employer's name, photo and city. A driver's are in the profile editor. */
export function AccountEditorScreen() {
  const query = useFreshResult(useGetCurrentUserQuery(undefined, freshQueryOptions));

  return (
    <EditorLoader title={TITLE} query={query}>
      {(user) => <AccountForm user={user} />}
    </EditorLoader>
  );
}

function AccountForm({ user }: { user: CurrentUser }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    resolver: zodResolver(accountSchema),
    defaultValues: createAccountValues(user),
  });
  const { control } = form;

  const submission = useFormSubmit(form, {
    onSubmit: async ({ displayName, photo, city }) => {
      const accountDetails = { displayName, photoId: await resolveMediaId(photo), cityId: city.id };
      return updateAccount({ accountDetails }).unwrap();
    },
    onSuccess: (savedUser) => {
      dispatch(userUpdated(savedUser));
      navigation.goBack();
    },
    successMessage: 'Details saved',
    fieldNames: { cityId: 'city', photoId: 'photo' },
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={TITLE}
        control={control}
        submission={submission}
        submitLabel="Save details"
      >
        <ImageField
          control={control}
          name="photo"
          label="Profile photo"
          purpose="avatar"
          hint="Drivers see your name and photo in messages."
        />
        <NameField returnKeyType="done" />
        <CityField
          control={control}
          name="city"
          label="City"
          hint="Your business pages and jobs keep their own cities."
        />
      </FormScreen>
    </FormProvider>
  );
}
