import { zodResolver } from '@hookform/resolvers/zod';
import { modelName } from 'expo-device';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useVerifyCodeMutation, type SignInResponse } from '@/api/generated';
import { isProblem } from '@/api/problem';
import { ExistingAccountView } from '@/app/auth/components/ExistingAccountView';
import { ResendCodeButton } from '@/app/auth/components/ResendCodeButton';
import { SuspendedAccountView } from '@/app/auth/components/SuspendedAccountView';
import type { ScreenProps } from '@/app/navigation/types';
import { CODE_DIGIT_COUNT, CodeInput } from '@/components/CodeInput';
import { FormIntro } from '@/components/FormIntro';
import { FormLayout } from '@/components/FormLayout';
import { SubmitButton } from '@/components/SubmitButton';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/sessionSlice';

const codeSchema = z.object({ code: z.string().length(CODE_DIGIT_COUNT, 'Enter all six digits.') });

const messagesByCode = {
  invalid_code: 'Wrong or expired code',
  rate_limited: 'Too many wrong codes. Try again in an hour.',
  admin_account: 'This is an admin account. Sign in to the web console instead.',
};

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>) {
  const { destination, role } = route.params;
  const contact = destination.email ?? destination.phone;
  const dispatch = useAppDispatch();
  const [verifyCode, { error }] = useVerifyCodeMutation();
  const [otherRoleSession, setOtherRoleSession] = useState<SignInResponse>();

  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const submission = useFormSubmit(form, {
    onSubmit: ({ code }) =>
      verifyCode({
        verifyCodeRequest: { ...destination, code, role, deviceName: modelName ?? undefined },
      }).unwrap(),
    onSuccess: (session) =>
      session.user.role === role ? dispatch(signedIn(session)) : setOtherRoleSession(session),
    messagesByCode,
    fieldNames: { invalid_code: 'code' },
  });

  if (isProblem(error) && error.code === 'account_suspended') {
    return <SuspendedAccountView {...error.params} />;
  }

  if (otherRoleSession) {
    return (
      <ExistingAccountView
        contact={contact}
        chosenRole={role}
        onContinue={() => dispatch(signedIn(otherRoleSession))}
      />
    );
  }

  return (
    <FormLayout title="Sign in" footer={<SubmitButton label="Continue" submission={submission} />}>
      <FormIntro
        title={destination.email ? 'Check your email' : 'Check your messages'}
        message={`Enter the six-digit code we sent to ${contact}. It works for 10 minutes.`}
      />
      <CodeInput
        control={form.control}
        name="code"
        label="Six-digit code"
        onComplete={submission.submit}
      />
      <ResendCodeButton {...route.params} onResent={() => form.reset()} />
    </FormLayout>
  );
}
