import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAddContactMutation, useRequestContactCodeMutation } from '@/api/generated';
import { CodeEntry } from '@/app/auth/components/CodeEntry';
import { codeSchema, verifyCodeMessages } from '@/app/auth/signInForm';
import type { ScreenProps } from '@/app/navigation/types';
import { FormLayout } from '@/components/FormLayout';
import { SubmitButton } from '@/components/SubmitButton';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useAppDispatch } from '@/store/hooks';
import { userUpdated } from '@/store/sessionSlice';

import { contactMessages, contactTypes } from '../contactForm';

export function VerifyContactScreen({ navigation, route }: ScreenProps<'VerifyContact'>) {
  const { destination, retryAfterSeconds, shouldReplace } = route.params;
  const { label, addLabel, changeLabel } = contactTypes[destination.email ? 'email' : 'phone'];
  const contactCodeRequest = { ...destination, shouldReplace };
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestContactCodeMutation();
  const [addContact] = useAddContactMutation();

  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const submission = useFormSubmit(form, {
    onSubmit: ({ code }) =>
      addContact({ addContactRequest: { ...contactCodeRequest, code } }).unwrap(),
    onSuccess: (user) => {
      dispatch(userUpdated(user));
      navigation.popTo('Settings');
    },
    successMessage: `${label} ${shouldReplace ? 'changed' : 'added'}`,
    messagesByCode: { ...verifyCodeMessages, ...contactMessages },
    fieldNames: { invalid_code: 'code' },
  });

  return (
    <FormLayout
      title={shouldReplace ? changeLabel : addLabel}
      footer={<SubmitButton label="Confirm" submission={submission} />}
    >
      <CodeEntry
        destination={destination}
        retryAfterSeconds={retryAfterSeconds}
        form={form}
        requestCode={() => requestCode({ contactCodeRequest })}
        onComplete={submission.submit}
      />
    </FormLayout>
  );
}
