import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/FieldFrame/types';
import { PickerField } from '@/components/PickerField';
import { useDevice } from '@/device/DeviceContext';
import { formatDate, type CalendarDate } from '@/utils/dates';

type DateFieldProps<Values extends FieldValues> = FieldProps<Values, CalendarDate | null> & {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  hint?: string;
};

/** A calendar date, chosen in the phone's date picker. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  minimumDate,
  maximumDate,
  hint,
}: DateFieldProps<Values>) {
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const date: CalendarDate | undefined = field.value || undefined;

  return (
    <>
      <PickerField
        ref={ref}
        label={label}
        valueText={date && formatDate(date)}
        placeholder="Choose a date"
        icon="calendar"
        hint={hint}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          value={date}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(nextDate) => {
            setIsOpen(false);
            field.onChange(nextDate);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
