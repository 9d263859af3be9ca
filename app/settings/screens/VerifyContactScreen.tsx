import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAddContactMutation, useRequestContactCodeMutation } from '@/api/generated';
import { CodeEntry } from '@/app/auth/components/CodeEntry';
import { useCodeSubmit } from '@/app/auth/hooks/useCodeSubmit';
import { codeSchema } from '@/app/auth/signInForm';
import type { ScreenProps } from '@/app/navigation/types';
import { FormLayout } from '@/components/FormLayout';
import { SubmitButton } from '@/components/SubmitButton';
import { useAppDispatch } from '@/store/hooks';
import { userUpdated } from '@/store/sessionSlice';

import { contactMessages, contactTypes } from '../contactForm';

export function VerifyContactScreen({ navigation, route }: ScreenProps<'VerifyContact'>) {
  const { destination } = route.params;
  const { label, addLabel } = contactTypes[destination.email ? 'email' : 'phone'];
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestContactCodeMutation();
  const [addContact] = useAddContactMutation();

  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const submission = useCodeSubmit(form, {
    onSubmit: ({ code }) => addContact({ addContactRequest: { ...destination, code } }).unwrap(),
    onSuccess: (user) => {
      dispatch(userUpdated(user));
      navigation.popTo('Settings');
    },
    successMessage: `${label} added`,
    messagesByCode: contactMessages,
  });

  return (
    <FormLayout title={addLabel} footer={<SubmitButton label="Confirm" submission={submission} />}>
      <CodeEntry
        {...route.params}
        form={form}
        requestCode={() => requestCode({ contactCodeRequest: destination })}
        onComplete={submission.submit}
      />
    </FormLayout>
  );
}
