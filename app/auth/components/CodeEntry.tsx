import type { UseFormReturn } from 'react-hook-form';

import {
  ResendCodeButton,
  type ResendCodeButtonProps,
} from '@/app/auth/components/ResendCodeButton';
import type { Destination } from '@/app/auth/signInForm';
import { CodeInput } from '@/components/CodeInput';
import { FormIntro } from '@/components/FormIntro';

type CodeEntryProps = Omit<ResendCodeButtonProps, 'onResent'> & {
  form: UseFormReturn<{ code: string }, unknown, { code: string }>;
  destination: Destination;
  onComplete: () => void;
};

/** Says where the code was sent, takes it, and offers a new one. */
export function CodeEntry({ form, destination, onComplete, ...resendProps }: CodeEntryProps) {
  return (
    <>
      <FormIntro
        title={destination.email ? 'Check your email' : 'Check your messages'}
        message={`Enter the six-digit code we sent to ${destination.email ?? destination.phone}. It works for 10 minutes.`}
      />
      <CodeInput
        control={form.control}
        name="code"
        label="Six-digit code"
        onComplete={onComplete}
      />
      <ResendCodeButton {...resendProps} onResent={() => form.reset()} />
    </>
  );
}
