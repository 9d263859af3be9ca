import { useFormState, useWatch, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Country } from '@/api/generated';
import { ChipField } from '@/components/ChipField';
import { FieldError } from '@/components/FieldError';
import { FieldGroup } from '@/components/FieldGroup';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { payPeriodOptions } from '@/constants/labels';
import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getCurrencySymbol } from '@/utils/currency';

import type { JobFormValues } from './jobSchema';

type PayFieldsProps = {
  control: Control<JobFormValues, unknown, FieldValues>;
  countries: Country[];
};

export function PayFields({ control, countries }: PayFieldsProps) {
  const isLargeText = useIsLargeText();
  const currency = useWatch({ control, name: 'currency' });
  const { errors } = useFormState({ control, name: ['payMin', 'payMax'] });
  const currencyOptions = [...new Set(countries.map((country) => country.currency))]
    .sort()
    .map((code) => ({ value: code, label: code }));
  const amountProps = {
    control,
    prefix: getCurrencySymbol(currency),
    keyboardType: 'decimal-pad',
    returnKeyType: 'next',
    isErrorTextHidden: !isLargeText,
    style: !isLargeText && styles.amount,
  } as const;

  return (
    <>
      <FieldGroup label="Pay">
        <View style={[styles.amounts, !isLargeText && styles.row]}>
          <TextField {...amountProps} name="payMin" dependentName="payMax" label="From" />
          <TextField {...amountProps} name="payMax" label="To" />
        </View>
        <FieldError
          message={isLargeText ? undefined : (errors.payMin ?? errors.payMax)?.message}
          hint="For a fixed rate, enter the same amount twice."
        />
      </FieldGroup>
      <ChipField
        control={control}
        name="payPeriod"
        label="Pay period"
        options={payPeriodOptions}
        isLabelHidden
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        options={currencyOptions}
        searchPlaceholder="Currency code"
      />
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { gap: spacing.md },
  row: { flexDirection: 'row' },
  amount: { flex: 1 },
});
