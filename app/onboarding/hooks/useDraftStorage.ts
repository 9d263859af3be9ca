import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { draftChanged, type OnboardingDraft } from '@/app/onboarding/draftSlice';
import { useAppDispatch } from '@/store/hooks';

/** Stores the draft that `createDraft` makes of the form's values, each time they change. */
export function useDraftStorage<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  createDraft: (values: Values) => Partial<OnboardingDraft>,
): void {
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(draftChanged(createDraft(values))),
      }),
    [form, createDraft, dispatch],
  );
}
