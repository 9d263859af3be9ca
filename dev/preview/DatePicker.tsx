import { useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { radii, sizes, spacing } from '@/constants/spacing';
import type { DatePickerProps } from '@/device/DatePicker';
import { useTheme } from '@/hooks/useTheme';

export function DatePicker({
  title,
  value = '',
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(value);

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label="Date"
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          height: sizes.input,
          paddingInline: spacing.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.input,
          colorScheme: isDark ? 'dark' : 'light',
          font: '16px sans-serif',
        }}
      />
      <Button label="Done" isDisabled={!date} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}
