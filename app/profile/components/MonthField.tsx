import { format } from 'date-fns/format';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import type { FieldProps } from '@/components/FieldFrame/types';
import { FieldGroup } from '@/components/FieldGroup';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/constants/spacing';
import { formatMonth, getCalendarDate, getToday, type CalendarDate } from '@/utils/dates';

const YEAR_COUNT = 60;

/** A past or current month, held in the form as its first day. */
export function MonthField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, CalendarDate | null>) {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const value = field.value as CalendarDate | null;

  function selectMonth(month: CalendarDate) {
    setIsOpen(false);
    field.onChange(month);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value ? formatMonth(value) : undefined}
        placeholder="Month and year"
        icon="calendar-outline"
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <MonthPicker value={value} onSelect={selectMonth} />
      </Sheet>
    </>
  );
}

type MonthPickerProps = { value: CalendarDate | null; onSelect: (month: CalendarDate) => void };

function MonthPicker({ value, onSelect }: MonthPickerProps) {
  const today = getToday();
  const [year, setYear] = useState(Number.parseInt(value ?? today, 10));
  const years = Array.from({ length: YEAR_COUNT }, (_, age) => Number.parseInt(today, 10) - age);
  const months = Array.from({ length: 12 }, (_, monthIndex) => new Date(year, monthIndex));

  return (
    <>
      <FieldGroup label="Year">
        <ChipBar>
          {years.map((option) => (
            <Chip
              key={option}
              label={String(option)}
              role="radio"
              isSelected={option === year}
              onPress={() => setYear(option)}
            />
          ))}
        </ChipBar>
      </FieldGroup>
      <FieldGroup label={`Month in ${year}`}>
        <View role="radiogroup" style={styles.months}>
          {months.map((month) => (
            <Chip
              key={month.getMonth()}
              label={format(month, 'MMMM')}
              role="radio"
              isSelected={getCalendarDate(month) === value}
              isDisabled={getCalendarDate(month) > today}
              onPress={() => onSelect(getCalendarDate(month))}
            />
          ))}
        </View>
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
