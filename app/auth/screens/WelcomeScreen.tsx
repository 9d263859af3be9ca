import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useGetSignInOptionsQuery, useRequestCodeMutation } from '@/api/generated';
import { LegalLinks } from '@/app/auth/components/LegalLinks';
import { PhoneCountryField } from '@/app/auth/components/PhoneCountryField';
import { RoleField } from '@/app/auth/components/RoleField';
import { WelcomeLayout } from '@/app/auth/components/WelcomeLayout';
import {
  acceptRecentCode,
  createSignInSchema,
  createSignInValues,
  requestCodeMessages,
} from '@/app/auth/signInForm';
import { AppText } from '@/components/AppText';
import { FieldLock } from '@/components/FieldLock';
import { SubmitButton } from '@/components/SubmitButton';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/spacing';
import { useFormSubmit } from '@/hooks/useFormSubmit';

export function WelcomeScreen() {
  const navigation = useNavigation();
  const [requestCode] = useRequestCodeMutation();
  const isPhoneEnabled = useGetSignInOptionsQuery().data?.isPhoneEnabled ?? true;

  const form = useForm({
    resolver: zodResolver(createSignInSchema(isPhoneEnabled)),
    defaultValues: createSignInValues(),
  });
  const submission = useFormSubmit(form, {
    onSubmit: ({ role, destination }) =>
      requestCode({ requestCodeRequest: { ...destination, role } })
        .unwrap()
        .catch(acceptRecentCode),
    onSuccess: ({ retryAfterSeconds }, values) =>
      navigation.navigate('VerifyCode', { ...values, retryAfterSeconds }),
    messagesByCode: requestCodeMessages,
    fieldNames: { email: 'contact', phone: 'contact' },
  });

  return (
    <WelcomeLayout>
      <AppText variant="heading">I am…</AppText>
      <FieldLock isLocked={submission.isSubmitting} style={styles.fields}>
        <RoleField control={form.control} />
        <TextField
          control={form.control}
          name="contact"
          label={isPhoneEnabled ? 'Email or mobile number' : 'Email address'}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submission.submit}
        />
        {isPhoneEnabled && <PhoneCountryField control={form.control} />}
      </FieldLock>
      <SubmitButton label="Send me a code" submission={submission} />
      <View>
        <AppText variant="caption" color="textSecondary" align="center">
          No password needed. By continuing you accept our
        </AppText>
        <LegalLinks align="center" />
      </View>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
