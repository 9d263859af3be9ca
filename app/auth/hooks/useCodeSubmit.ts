import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { getErrorCode, isOutcomeUnknown, type Problem } from '@/api/problem';
import { useFormSubmit, type FormSubmission, type FormSubmitOptions } from '@/hooks/useFormSubmit';

type CodeValues = { code: string };

const codeMessages = {
  invalid_code: 'Wrong or expired code',
  code_possibly_used: 'This code may have been used when the connection dropped. Get a new code.',
  rate_limited: 'Too many wrong codes. Try again in an hour.',
};

/** `useFormSubmit` for a single-use code, which an attempt without a response may have consumed. */
export function useCodeSubmit<Result>(
  form: UseFormReturn<CodeValues, unknown, CodeValues>,
  options: Omit<FormSubmitOptions<CodeValues, CodeValues, Result>, 'fieldNames'>,
): FormSubmission {
  const unconfirmedCodeRef = useRef<string>(undefined);

  async function submitCode({ code }: CodeValues): Promise<Result> {
    try {
      return await options.onSubmit({ code });
    } catch (error) {
      if (isOutcomeUnknown(error)) unconfirmedCodeRef.current = code;
      if (getErrorCode(error) === 'invalid_code' && code === unconfirmedCodeRef.current) {
        throw { code: 'code_possibly_used' } satisfies Problem;
      }
      throw error;
    }
  }

  return useFormSubmit(form, {
    ...options,
    onSubmit: submitCode,
    messagesByCode: { ...codeMessages, ...options.messagesByCode },
    fieldNames: { invalid_code: 'code', code_possibly_used: 'code' },
  });
}
