import { format } from 'date-fns/format';
import { useState } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import type { FieldProps } from '@/components/FieldFrame/types';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/constants/spacing';
import { formatMonth, getCalendarDate, getToday, type CalendarDate } from '@/utils/dates';

const YEAR_COUNT = 56;

type MonthFieldProps<Values extends FieldValues> = FieldProps<Values, CalendarDate | null> & {
  /** A field whose error depends on this value, and is checked again when this one changes. */
  dependentName?: FieldPath<Values>;
};

/** A past or current month, held in the form as its first day. */
export function MonthField<Values extends FieldValues>({
  control,
  name,
  label,
  dependentName,
}: MonthFieldProps<Values>) {
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
  const value = field.value as CalendarDate | null;

  function selectMonth(month: CalendarDate) {
    setIsOpen(false);
    field.onChange(month);
  }

  return (
    <>
      <PickerField
        ref={ref}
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

/** Asks for the year, then for the month. */
function MonthPicker({ value, onSelect }: MonthPickerProps) {
  const today = getToday();
  const [year, setYear] = useState<number>();
  // At a larger size, whole names would make the columns uneven.
  const monthPattern = useWindowDimensions().fontScale > 1 ? 'MMM' : 'MMMM';

  if (year === undefined) {
    const years = Array.from({ length: YEAR_COUNT }, (_, age) => new Date().getFullYear() - age);
    return (
      <View role="radiogroup" aria-label="Year" style={styles.options}>
        {years.map((option) => (
          <View key={option} style={styles.year}>
            <Chip
              label={String(option)}
              role="radio"
              isSelected={Boolean(value?.startsWith(String(option)))}
              onPress={() => setYear(option)}
            />
          </View>
        ))}
      </View>
    );
  }

  const months = Array.from({ length: 12 }, (_, monthIndex) => new Date(year, monthIndex));
  return (
    <>
      <Button
        label={String(year)}
        accessibilityLabel={`Change the year, ${year}`}
        icon="chevron-left"
        variant="text"
        onPress={() => setYear(undefined)}
      />
      <View role="radiogroup" aria-label="Month" style={styles.options}>
        {months.map((month) => (
          <View key={month.getMonth()} style={styles.month}>
            <Chip
              label={format(month, monthPattern)}
              accessibilityLabel={format(month, 'MMMM')}
              role="radio"
              isSelected={getCalendarDate(month) === value}
              isDisabled={getCalendarDate(month) > today}
              onPress={() => onSelect(getCalendarDate(month))}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  year: { flexGrow: 1, minWidth: '25%', paddingHorizontal: spacing.xs },
  month: { flexGrow: 1, minWidth: '33%', paddingHorizontal: spacing.xs },
});
