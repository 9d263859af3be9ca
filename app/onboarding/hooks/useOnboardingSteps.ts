import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { BackHandler, Keyboard } from 'react-native';

import { draftChanged, selectDraft } from '@/app/onboarding/draftSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export type OnboardingStep<Values extends FieldValues> = {
  title: string;
  message: string;
  /** The fields that must be valid before the next step. */
  fieldNames: FieldPath<Values>[];
  content: ReactNode;
};

/** Moves through the `steps` of one form. The current step is part of the stored draft. */
export function useOnboardingSteps<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  steps: OnboardingStep<Values>[],
) {
  const dispatch = useAppDispatch();
  const stepIndex = useAppSelector((state) => selectDraft(state).stepIndex);

  const showStep = useCallback(
    (index: number) => {
      Keyboard.dismiss();
      dispatch(draftChanged({ stepIndex: index }));
    },
    [dispatch],
  );

  // Before the first submit, react-hook-form does not revalidate a field that `trigger` refused.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          const fieldName = name as FieldPath<Values> | undefined;
          if (fieldName && form.getFieldState(fieldName).invalid) void form.trigger(fieldName);
        },
      }),
    [form],
  );

  // The server can refuse a field of an earlier step.
  const { errors } = form.formState;
  const invalidStepIndex = steps.findIndex((step) =>
    step.fieldNames.some((name) => get(errors, name)),
  );
  useEffect(() => {
    if (invalidStepIndex >= 0 && invalidStepIndex < stepIndex) showStep(invalidStepIndex);
  }, [invalidStepIndex, stepIndex, showStep]);

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        showStep(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex, showStep]),
  );

  async function showNextStep() {
    const isValid = await form.trigger(steps[stepIndex]?.fieldNames, { shouldFocus: true });
    if (isValid) showStep(stepIndex + 1);
  }

  return { stepIndex, showNextStep, showPreviousStep: () => showStep(stepIndex - 1) };
}
