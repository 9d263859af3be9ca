import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { LegalLinks } from '@/app/auth/components/LegalLinks';
import { CheckboxField } from '@/components/CheckboxField';

export function TermsField() {
  const { control } = useFormContext<{ hasAcceptedTerms: boolean }>();

  return (
    <View>
      <CheckboxField
        control={control}
        name="hasAcceptedTerms"
        label="I accept the Terms and the Privacy policy"
      />
      <LegalLinks align="flex-start" />
    </View>
  );
}
