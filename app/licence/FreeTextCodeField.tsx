import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { LicenceCatalogue } from '@/api/generated';
import { getLocalCode, parseFreeTextCodes } from '@/app/licence/licenceCodes';
import type { FieldProps } from '@/components/FieldFrame/types';
import { LabelledInput } from '@/components/LabelledInput';
import { useIsSaving } from '@/hooks/formLifecycle';
import { getGraphemeCount } from '@/utils/text';

type FreeTextCodeFieldProps<Values extends FieldValues> = FieldProps<
  Values,
  string[] | string | null
> & { catalogue: LicenceCatalogue };

/** Typed classes or credentials, for a country outside the catalogue. */
export function FreeTextCodeField<Values extends FieldValues>({
  control,
  name,
  label,
  catalogue: { jurisdiction, maxFreeTextLength },
}: FreeTextCodeFieldProps<Values>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const isSaving = useIsSaving(control);
  const isMultiple = Array.isArray(field.value);
  const codes: string[] = [field.value ?? []].flat();
  const localCodes = codes.map(getLocalCode);
  const [text, setText] = useState(localCodes.join(', '));

  function changeText(nextText: string) {
    const singleCode = nextText.trim() ? `${jurisdiction}:${nextText.trim()}` : null;
    setText(nextText);
    field.onChange(isMultiple ? parseFreeTextCodes(nextText, jurisdiction) : singleCode);
  }

  const lengthError = localCodes.some((code) => getGraphemeCount(code) > maxFreeTextLength)
    ? `Use at most ${maxFreeTextLength} characters for each.`
    : undefined;

  return (
    <LabelledInput
      ref={ref}
      label={label}
      hint={`As printed on the licence.${isMultiple ? ' Separate several with commas.' : ''}`}
      errorMessage={lengthError ?? fieldState.error?.message}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="next"
      value={text}
      readOnly={isSaving}
      onChangeText={changeText}
    />
  );
}
