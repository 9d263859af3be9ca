import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/FieldFrame/types';
import { LabelledInput, type LabelledInputProps } from '@/components/LabelledInput';
import { useIsSaving } from '@/hooks/formLifecycle';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  Omit<
    LabelledInputProps,
    'ref' | 'value' | 'readOnly' | 'errorMessage' | 'onChangeText' | 'onBlur'
  > & {
    /** A field whose error depends on this value, and is checked again when this one changes. */
    dependentName?: FieldPath<Values>;
  };

/** A LabelledInput bound to a form, read-only while it saves. A keystroke re-renders this field only. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  dependentName,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: dependentName } });
  const isSaving = useIsSaving(control);

  return (
    <LabelledInput
      {...inputProps}
      ref={ref}
      value={value}
      readOnly={isSaving}
      errorMessage={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
