import { useState } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useOnboardingSteps, type OnboardingStep } from '@/app/onboarding/hooks/useOnboardingSteps';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormIntro } from '@/components/FormIntro';
import { FormLayout } from '@/components/FormLayout';
import { ErrorSummary } from '@/components/FormScreen/ErrorSummary';
import { ProgressBar } from '@/components/ProgressBar';
import { HeaderButton } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { spacing } from '@/constants/spacing';
import type { FormSubmission } from '@/hooks/useFormSubmit';
import { useSignOut } from '@/hooks/useSignOut';

type OnboardingStepsProps<Values extends FieldValues> = {
  form: UseFormReturn<Values, unknown, FieldValues>;
  steps: OnboardingStep<Values>[];
  submission: FormSubmission;
};

/** Shows one form a step at a time, with progress, Back and Sign out. */
export function OnboardingSteps<Values extends FieldValues>({
  form,
  steps,
  submission,
}: OnboardingStepsProps<Values>) {
  const signOut = useSignOut();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const { stepIndex, showNextStep, showPreviousStep } = useOnboardingSteps(form, steps);

  return (
    <FormLayout
      title={`Step ${stepIndex + 1} of ${steps.length}`}
      isLocked={submission.isSubmitting}
      onBack={stepIndex > 0 ? showPreviousStep : undefined}
      actions={<HeaderButton label="Sign out" onPress={() => setIsSignOutOpen(true)} />}
      footer={
        stepIndex === steps.length - 1 ? (
          <>
            <ErrorSummary control={form.control} />
            <SubmitButton label="Finish" submission={submission} />
          </>
        ) : (
          <Button label="Continue" onPress={showNextStep} />
        )
      }
    >
      <ProgressBar label="Sign-up progress" progress={(stepIndex + 1) / steps.length} />
      {/* Every step stays mounted, so that a photo keeps uploading during the next one. */}
      <FormProvider {...form}>
        {steps.map((step, index) => (
          <View key={step.title} style={index === stepIndex ? styles.step : styles.hidden}>
            <FormIntro title={step.title} message={step.message} />
            {step.content}
          </View>
        ))}
      </FormProvider>
      <ConfirmSheet
        isOpen={isSignOutOpen}
        title="Sign out?"
        message="What you've entered so far will be removed from this phone."
        confirmLabel="Yes, sign out"
        isDestructive
        onConfirm={signOut}
        onClose={() => setIsSignOutOpen(false)}
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.lg },
  hidden: { display: 'none' },
});
