import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';

import { useGetOwnLicenceQuery, useUpdateLicenceMutation, type OwnLicence } from '@/api/generated';
import { createFormImage, resolveMediaId } from '@/app/media/formImage';
import { LicenceFields } from '@/app/onboarding/components/LicenceFields';
import { driverSchema, onboardingMessages } from '@/app/onboarding/onboardingForms';
import { EditorLoader } from '@/components/EditorLoader';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';

const TITLE = 'Edit licence';

const licenceSchema = driverSchema.pick({ city: true, licence: true });

export function LicenceEditorScreen() {
  const query = useFreshResult(useGetOwnLicenceQuery(undefined, freshQueryOptions));

  return (
    <EditorLoader title={TITLE} query={query}>
      {(licence) => <LicenceForm savedLicence={licence} />}
    </EditorLoader>
  );
}

function LicenceForm({ savedLicence }: { savedLicence: OwnLicence }) {
  const navigation = useNavigation();
  const { city } = useCurrentUser();
  const [updateLicence] = useUpdateLicenceMutation();
  const { classes, number, expiry, photoUrl, status, rejectionReason } = savedLicence;
  const form = useForm({
    resolver: zodResolver(licenceSchema),
    defaultValues: {
      city,
      licence: {
        classes: classes.map(({ code }) => code),
        number,
        expiry,
        photo: createFormImage(photoUrl),
      },
    },
  });

  const submission = useFormSubmit(form, {
    onSubmit: async ({ licence: { photo, ...fields } }) => {
      const licence = { ...fields, photoId: await resolveMediaId(photo) };
      return updateLicence({ updateLicenceRequest: { licence } }).unwrap();
    },
    onSuccess: () => navigation.goBack(),
    successMessage: 'Licence saved',
    messagesByCode: {
      ...onboardingMessages,
      licence_photo_required: 'Add a photo, so that we can check your licence again.',
    },
    fieldNames: { 'licence.photoId': 'licence.photo' },
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={TITLE}
        control={form.control}
        submission={submission}
        submitLabel={status === 'rejected' ? 'Resubmit licence' : 'Save licence'}
      >
        {status === 'verified' && (
          <Notice
            tone="warning"
            message="If you change anything, your badge is hidden until we've checked it again."
          />
        )}
        {rejectionReason ? <Notice tone="danger" message={rejectionReason} /> : null}
        <LicenceFields />
      </FormScreen>
    </FormProvider>
  );
}
