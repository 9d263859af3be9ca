import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useCompleteEmployerOnboardingMutation } from '@/api/generated';
import { resolveMediaId } from '@/app/media/formImage';
import { ImageField } from '@/app/media/ImageField';
import { LocationFields } from '@/app/onboarding/components/LocationFields';
import { NameField } from '@/app/onboarding/components/NameField';
import { OnboardingSteps } from '@/app/onboarding/components/OnboardingSteps';
import { TermsField } from '@/app/onboarding/components/TermsField';
import { createEmployerDraft } from '@/app/onboarding/draftSlice';
import { useDraftStorage } from '@/app/onboarding/hooks/useDraftStorage';
import { useOnboardingSession } from '@/app/onboarding/hooks/useOnboardingSession';
import {
  createEmployerValues,
  employerSchema,
  onboardingMessages,
} from '@/app/onboarding/onboardingForms';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { businessCategoryOptions } from '@/constants/labels';
import { useFormSubmit } from '@/hooks/useFormSubmit';

export function EmployerOnboardingScreen() {
  const [completeOnboarding] = useCompleteEmployerOnboardingMutation();
  const { initialDraft, finishOnboarding } = useOnboardingSession();

  const form = useForm({
    resolver: zodResolver(employerSchema),
    defaultValues: initialDraft.employer ?? createEmployerValues(),
  });
  useDraftStorage(form, createEmployerDraft);

  const submission = useFormSubmit(form, {
    onSubmit: async ({ displayName, companyName, category, logo, city, hasAcceptedTerms }) => {
      const employerOnboardingRequest = {
        displayName,
        companyName,
        category,
        logoId: await resolveMediaId(logo),
        cityId: city.id,
        hasAcceptedTerms,
      };
      return completeOnboarding({ employerOnboardingRequest }).unwrap();
    },
    onSuccess: finishOnboarding,
    successMessage: 'Your business page is ready',
    messagesByCode: onboardingMessages,
    fieldNames: { cityId: 'city', logoId: 'logo' },
  });

  return (
    <OnboardingSteps
      form={form}
      submission={submission}
      steps={[
        {
          title: 'Tell us about your business',
          message: 'This becomes your business page, where drivers find your jobs.',
          fieldNames: ['displayName', 'companyName', 'category', 'logo'],
          content: (
            <>
              <NameField returnKeyType="next" />
              <TextField
                control={form.control}
                name="companyName"
                label="Company name"
                autoCapitalize="words"
                autoComplete="organization"
                returnKeyType="done"
              />
              <SelectField
                control={form.control}
                name="category"
                label="Type of business"
                options={businessCategoryOptions}
              />
              <ImageField
                control={form.control}
                name="logo"
                label="Logo"
                purpose="logo"
                hint="Optional. It shows on every job you post."
              />
            </>
          ),
        },
        {
          title: 'Where are you based?',
          message: 'You can post jobs in any city later.',
          fieldNames: ['country', 'city', 'hasAcceptedTerms'],
          content: (
            <>
              <LocationFields />
              <TermsField />
            </>
          ),
        },
      ]}
    />
  );
}
