import type { UseFormReturn } from 'react-hook-form';

import {
  ResendCodeButton,
  type ResendCodeButtonProps,
} from '@/app/auth/components/ResendCodeButton';
import type { Destination } from '@/app/auth/signInForm';
import { AppText } from '@/components/AppText';
import { CodeInput } from '@/components/CodeInput';
import { FormIntro } from '@/components/FormIntro';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useWrappableEmail } from '@/hooks/useWrappableEmail';

type CodeEntryProps = Omit<ResendCodeButtonProps, 'onResent'> & {
  form: UseFormReturn<{ code: string }, unknown, { code: string }>;
  destination: Destination;
  onComplete: () => void;
};

/** Says where the code was sent, takes it, and offers a new one. */
export function CodeEntry({ form, destination, onComplete, ...resendProps }: CodeEntryProps) {
  const isLargeText = useIsLargeText();
  const contact = useWrappableEmail(destination.email ?? destination.phone);
  const instruction = `Enter the six-digit code we sent to ${contact}. It works for 10 minutes.`;

  return (
    <>
      <FormIntro
        title={destination.email ? 'Check your email' : 'Check your messages'}
        message={isLargeText ? undefined : instruction}
      />
      <CodeInput
        control={form.control}
        name="code"
        label="Six-digit code"
        onComplete={onComplete}
      />
      {/* Above the input, large text would push the input and its error off the screen. */}
      {isLargeText && <AppText color="textSecondary">{instruction}</AppText>}
      <ResendCodeButton {...resendProps} onResent={() => form.reset()} />
    </>
  );
}
