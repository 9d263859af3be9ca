import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import type { FieldProps } from '@/components/FieldFrame/types';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useIsSaving } from '@/hooks/formLifecycle';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { extractDigits } from '@/utils/digits';

export const CODE_DIGIT_COUNT = 6;

type CodeInputProps<Values extends FieldValues> = FieldProps<Values, string> & {
  /** Called when typing, pasting or autofill completes a code. */
  onComplete: () => void;
};

/** Returns the code in `text`. Digits added after a complete `previousCode` start a new one. */
function getNextCode(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const isAppended = digits.length > CODE_DIGIT_COUNT && digits.startsWith(previousCode);
  return (isAppended ? digits.slice(previousCode.length) : digits).slice(0, CODE_DIGIT_COUNT);
}

/** One box per digit, drawn under a single transparent input that takes paste and autofill. */
export function CodeInput<Values extends FieldValues>({
  control,
  name,
  label,
  onComplete,
}: CodeInputProps<Values>) {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const isSaving = useIsSaving(control);
  const code: string = field.value;
  const activeIndex = isFocused ? Math.min(code.length, CODE_DIGIT_COUNT - 1) : undefined;

  function changeCode(text: string) {
    // `readOnly` would close the keyboard, which the user needs again after a wrong code.
    if (isSaving) return;
    const nextCode = getNextCode(text, code);
    field.onChange(nextCode);
    if (nextCode.length === CODE_DIGIT_COUNT && nextCode !== code) onComplete();
  }

  return (
    <View>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                fieldState.invalid && styles.invalid,
              ]}
            >
              <AppText variant="title">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      height: sizes.input,
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
    },
    active: { borderWidth: 2, borderColor: colors.primary },
    invalid: { borderWidth: 2, borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent },
  });
