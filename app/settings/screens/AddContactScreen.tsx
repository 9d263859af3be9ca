import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useRequestContactCodeMutation } from '@/api/generated';
import { acceptRecentCode, requestCodeMessages } from '@/app/auth/signInForm';
import { CountryField } from '@/app/city/CountryField';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/FormScreen';
import { TextField } from '@/components/TextField';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { contactMessages, contactTypes, createContactSchema } from '../contactForm';

export function AddContactScreen({ navigation, route }: ScreenProps<'AddContact'>) {
  const { type } = route.params;
  const { label, addLabel, inputMode, benefit } = contactTypes[type];
  const { country = null } = useCurrentUser();
  const [requestCode] = useRequestContactCodeMutation();

  const form = useForm({
    resolver: zodResolver(createContactSchema(type)),
    defaultValues: { contact: '', country },
  });
  const submission = useFormSubmit(form, {
    onSubmit: (destination) =>
      requestCode({ contactCodeRequest: destination }).unwrap().catch(acceptRecentCode),
    onSuccess: ({ retryAfterSeconds }, destination) =>
      navigation.navigate('VerifyContact', { destination, retryAfterSeconds }),
    messagesByCode: { ...requestCodeMessages, ...contactMessages },
    fieldNames: { email: 'contact', phone: 'contact' },
  });

  return (
    <FormScreen
      title={addLabel}
      control={form.control}
      submission={submission}
      submitLabel="Send me a code"
    >
      <AppText color="textSecondary">{benefit} Other members never see it.</AppText>
      {type === 'phone' && (
        <CountryField control={form.control} name="country" label="Country" hasCallingCodes />
      )}
      <TextField
        control={form.control}
        name="contact"
        label={label}
        inputMode={inputMode}
        autoComplete={inputMode}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
