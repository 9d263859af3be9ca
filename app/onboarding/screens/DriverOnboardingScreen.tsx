import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useCompleteDriverOnboardingMutation } from '@/api/generated';
import { ExperienceField } from '@/app/licence/ExperienceField';
import { resolveMediaId } from '@/app/media/formImage';
import { ImageField } from '@/app/media/ImageField';
import { LicenceFields } from '@/app/onboarding/components/LicenceFields';
import { LocationFields } from '@/app/onboarding/components/LocationFields';
import { NameField } from '@/app/onboarding/components/NameField';
import { OnboardingSteps } from '@/app/onboarding/components/OnboardingSteps';
import { TermsField } from '@/app/onboarding/components/TermsField';
import { createDriverDraft } from '@/app/onboarding/draftSlice';
import { useDraftStorage } from '@/app/onboarding/hooks/useDraftStorage';
import { useOnboardingSession } from '@/app/onboarding/hooks/useOnboardingSession';
import {
  createDriverValues,
  driverSchema,
  onboardingMessages,
} from '@/app/onboarding/onboardingForms';
import { useFormSubmit } from '@/hooks/useFormSubmit';

export function DriverOnboardingScreen() {
  const [completeOnboarding] = useCompleteDriverOnboardingMutation();
  const { initialDraft, finishOnboarding } = useOnboardingSession();

  const form = useForm({
    resolver: zodResolver(driverSchema),
    // A draft that an earlier release stored can lack a field.
    defaultValues: { ...createDriverValues(), ...initialDraft.driver },
  });
  useDraftStorage(form, createDriverDraft);

  const submission = useFormSubmit(form, {
    onSubmit: async ({ displayName, photo, yearsExperience, city, licence, hasAcceptedTerms }) => {
      const { photo: licencePhoto, ...licenceEntry } = licence;
      const driverOnboardingRequest = {
        displayName,
        photoId: await resolveMediaId(photo),
        yearsExperience,
        cityId: city.id,
        licence: { ...licenceEntry, photoId: await resolveMediaId(licencePhoto) },
        hasAcceptedTerms,
      };
      return completeOnboarding({ driverOnboardingRequest }).unwrap();
    },
    onSuccess: finishOnboarding,
    successMessage: 'Welcome to Highbeam',
    messagesByCode: onboardingMessages,
    fieldNames: { cityId: 'city', photoId: 'photo', 'licence.photoId': 'licence.photo' },
  });

  return (
    <OnboardingSteps
      form={form}
      submission={submission}
      steps={[
        {
          title: 'Tell us who you are',
          message: 'Employers and other drivers will see your name, photo and experience.',
          fieldNames: ['displayName', 'photo', 'yearsExperience'],
          content: (
            <>
              <ImageField
                control={form.control}
                name="photo"
                label="Profile photo"
                purpose="avatar"
                hint="Optional. A clear photo of your face works best."
              />
              <NameField returnKeyType="next" />
              <ExperienceField control={form.control} name="yearsExperience" />
            </>
          ),
        },
        {
          title: 'Where are you based?',
          message: "We'll show you how far away jobs are, and groups and traffic rooms nearby.",
          fieldNames: ['country', 'city'],
          content: <LocationFields />,
        },
        {
          title: 'Add your licence',
          message:
            'Highbeam is for drivers only. Only you and our reviewers see the number and photo.',
          fieldNames: ['licence', 'hasAcceptedTerms'],
          content: (
            <>
              <LicenceFields />
              <TermsField />
            </>
          ),
        },
      ]}
    />
  );
}
