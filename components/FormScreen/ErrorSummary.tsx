import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';

type ErrorSummaryProps<Values extends FieldValues> = {
  control: Control<Values, unknown, FieldValues>;
};

/** Says beside the submit button that a field, which may be scrolled out of view, is invalid. */
export function ErrorSummary<Values extends FieldValues>({ control }: ErrorSummaryProps<Values>) {
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;

  return (
    <AppText
      variant="caption"
      color="danger"
      align="center"
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
    >
      Check the marked fields above.
    </AppText>
  );
}
