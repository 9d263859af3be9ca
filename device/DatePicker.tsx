import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useTheme } from '@/hooks/useTheme';
import { type CalendarDate, getCalendarDate, getToday, parseCalendarDate } from '@/utils/dates';

export interface DatePickerProps {
  title: string;
  value?: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;

function getInitialDate({ value, minimumDate, maximumDate }: DatePickerProps): CalendarDate {
  const date = value || getToday();
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

function getDateRange({ minimumDate, maximumDate }: DatePickerProps) {
  return {
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps) {
  // The dialog reopens at `value` whenever its props change, so it is opened once, imperatively.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getDateRange(props),
      value: parseCalendarDate(getInitialDate(props)),
      onValueChange: (_event, date) => props.onConfirm(getCalendarDate(date)),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => getInitialDate(props));

  return (
    <Sheet isOpen title={props.title} onClose={props.onCancel} canSwipeToClose={false}>
      <DateTimePicker
        {...getDateRange(props)}
        value={parseCalendarDate(selectedDate)}
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(getCalendarDate(date))}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => props.onConfirm(selectedDate)} />
    </Sheet>
  );
}

export const DatePicker: DatePickerComponent =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
