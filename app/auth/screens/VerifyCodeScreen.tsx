import { zodResolver } from '@hookform/resolvers/zod';
import { modelName } from 'expo-device';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  type SignInResponse,
} from '@/api/generated';
import { isProblem } from '@/api/problem';
import { CodeEntry } from '@/app/auth/components/CodeEntry';
import { ExistingAccountView } from '@/app/auth/components/ExistingAccountView';
import { SuspendedAccountView } from '@/app/auth/components/SuspendedAccountView';
import { useCodeSubmit } from '@/app/auth/hooks/useCodeSubmit';
import { codeSchema } from '@/app/auth/signInForm';
import type { ScreenProps } from '@/app/navigation/types';
import { FormLayout } from '@/components/FormLayout';
import { SubmitButton } from '@/components/SubmitButton';
import { useWrappableEmail } from '@/hooks/useWrappableEmail';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/sessionSlice';

const messagesByCode = {
  admin_account: 'This is an admin account. Sign in to the web console instead.',
};

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>) {
  const { destination, role, retryAfterSeconds } = route.params;
  const contact = useWrappableEmail(destination.email ?? destination.phone);
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode, { error }] = useVerifyCodeMutation();
  const [otherRoleSession, setOtherRoleSession] = useState<SignInResponse>();

  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const submission = useCodeSubmit(form, {
    onSubmit: ({ code }) =>
      verifyCode({
        verifyCodeRequest: { ...destination, code, role, deviceName: modelName ?? undefined },
      }).unwrap(),
    onSuccess: (session) =>
      session.user.role === role ? dispatch(signedIn(session)) : setOtherRoleSession(session),
    messagesByCode,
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
      <CodeEntry
        form={form}
        destination={destination}
        retryAfterSeconds={retryAfterSeconds}
        requestCode={() => requestCode({ requestCodeRequest: { ...destination, role } })}
        onComplete={submission.submit}
      />
    </FormLayout>
  );
}
