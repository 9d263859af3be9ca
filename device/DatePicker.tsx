import type { ComponentType } from 'react';

/** Dates are calendar dates in the form `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value?: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
