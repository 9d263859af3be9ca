import type { Control, FieldValues } from 'react-hook-form';

import { FormLayout, type FormLayoutProps } from '@/components/FormLayout';
import { DiscardGuard } from '@/components/FormScreen/DiscardGuard';
import { ErrorSummary } from '@/components/FormScreen/ErrorSummary';
import { SubmitButton } from '@/components/SubmitButton';
import type { FormSubmission } from '@/hooks/useFormSubmit';

type FormScreenProps<Values extends FieldValues> = Omit<FormLayoutProps, 'footer' | 'isLocked'> & {
  control: Control<Values, unknown, FieldValues>;
  submission: FormSubmission;
  submitLabel: string;
};

/** An editor: fields above a pinned submit button. It asks before discarding changes. */
export function FormScreen<Values extends FieldValues>({
  control,
  submission,
  submitLabel,
  ...layoutProps
}: FormScreenProps<Values>) {
  return (
    <>
      <FormLayout
        backIcon="close"
        {...layoutProps}
        isLocked={submission.isSubmitting}
        footer={
          <>
            <ErrorSummary control={control} />
            <SubmitButton label={submitLabel} submission={submission} />
          </>
        }
      />
      <DiscardGuard control={control} submission={submission} />
    </>
  );
}
