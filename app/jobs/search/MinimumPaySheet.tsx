import { useForm } from 'react-hook-form';

import { useListCountriesQuery, type PayPeriod } from '@/api/generated';
import { useCountry } from '@/app/city/useCountry';
import { Button } from '@/components/Button';
import { ChipField } from '@/components/ChipField';
import { LoadFailure } from '@/components/LoadFailure';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { TextField } from '@/components/TextField';
import { payPeriodOptions } from '@/constants/labels';
import { sizes } from '@/constants/spacing';
import { parseAmount } from '@/utils/amountParser';
import { getCurrencySymbol } from '@/utils/currency';
import { formatAmountInput } from '@/utils/money';

import type { MinimumPay } from './criteria';

type MinimumPaySheetProps = {
  value: MinimumPay | undefined;
  /** The country of the search, whose currency the amount is in. */
  country: string | undefined;
  onChange: (value: MinimumPay | undefined) => void;
  onClose: () => void;
};

export function MinimumPaySheet({ value, country, onChange, onClose }: MinimumPaySheetProps) {
  const { error, refetch } = useListCountriesQuery();
  const currency = useCountry(country)?.currency;

  function applyValue(nextValue: MinimumPay | undefined) {
    onClose();
    onChange(nextValue);
  }

  function renderForm() {
    if (currency) return <MinimumPayForm value={value} currency={currency} onChange={applyValue} />;
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <Skeleton height={sizes.input} />
    );
  }

  return (
    <Sheet isOpen title="Minimum pay" onClose={onClose}>
      {renderForm()}
      <Button label="Any pay" variant="text" onPress={() => applyValue(undefined)} />
    </Sheet>
  );
}

type MinimumPayFormProps = Pick<MinimumPaySheetProps, 'value' | 'onChange'> & { currency: string };

function MinimumPayForm({ value, currency, onChange }: MinimumPayFormProps) {
  const { control, handleSubmit, setError } = useForm<{ amount: string; payPeriod: PayPeriod }>({
    defaultValues: {
      amount: value?.currency === currency ? formatAmountInput(value.minPay, currency) : '',
      payPeriod: value?.payPeriod ?? 'hour',
    },
  });

  const applyFilter = handleSubmit(({ amount, payPeriod }) => {
    if (amount.trim() === '') return onChange(undefined);
    const { minorUnits, errorMessage } = parseAmount(amount, currency);
    if (minorUnits === undefined) return setError('amount', { message: errorMessage });
    onChange(minorUnits > 0 ? { minPay: minorUnits, currency, payPeriod } : undefined);
  });

  return (
    <>
      <TextField
        control={control}
        name="amount"
        label="At least"
        prefix={getCurrencySymbol(currency)}
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
      <ChipField
        control={control}
        name="payPeriod"
        label="For each"
        options={payPeriodOptions}
        hint="Hourly to yearly pay is compared on a 40-hour week. Jobs without stated pay are left out."
      />
      <Button label="Show results" onPress={() => applyFilter()} />
    </>
  );
}
