import { useController, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { reasonOptions, type ReportValues } from '@/app/support/reportForm';
import { FieldContainer } from '@/components/FieldContainer';
import { FieldError } from '@/components/FieldError';
import { ListRow } from '@/components/ListRow';

type ReasonFieldProps = { control: Control<ReportValues, unknown, FieldValues> };

export function ReasonField({ control }: ReasonFieldProps) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'reason' });

  return (
    <View role="radiogroup" aria-label="Reason">
      <FieldContainer ref={ref}>
        <FieldError message={fieldState.error?.message} />
      </FieldContainer>
      {reasonOptions.map(({ value, title, subtitle }) => (
        <ListRow
          key={value}
          title={title}
          subtitle={subtitle}
          choice={{ role: 'radio', isChecked: field.value === value }}
          onPress={() => field.onChange(value)}
        />
      ))}
    </View>
  );
}
