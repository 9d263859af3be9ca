import { useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { FieldFrame } from '@/components/FieldFrame';
import type { FieldProps } from '@/components/FieldFrame/types';
import { SheetAwareInput } from '@/components/SheetAwareInput';
import type { ThemeColors } from '@/constants/colors';
import { textStyles } from '@/constants/textStyles';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { getGraphemeCount } from '@/utils/text';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'maxLength' | 'style'> & {
    hint?: string;
    /** Fixed text before the value, such as a currency symbol. */
    prefix?: string;
    /** Shows a counter. Longer text is kept, and the form's schema refuses it. */
    maxGraphemes?: number;
    /** For fields side by side, which share one FieldError under their row. */
    isErrorTextHidden?: boolean;
    style?: StyleProp<ViewStyle>;
  };

/** A text input with its label inside. `returnKeyType="next"` moves to the next text field. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  prefix,
  maxGraphemes,
  isErrorTextHidden = false,
  style,
  ...inputProps
}: TextFieldProps<Values>) {
  const styles = useThemedStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });

  return (
    <View style={style}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame label={label} isFocused={isFocused} hasError={fieldState.invalid}>
          <View style={styles.row}>
            {prefix && <AppText>{prefix}</AppText>}
            <SheetAwareInput
              {...(inputProps.returnKeyType === 'next' && nextFieldProps)}
              {...inputProps}
              ref={(input) => {
                inputRef.current = input;
                field.ref(input);
              }}
              aria-label={label}
              accessibilityHint={fieldState.error?.message ?? hint}
              value={field.value}
              onChangeText={field.onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                field.onBlur();
              }}
              style={[styles.input, inputProps.multiline && styles.multiline]}
            />
          </View>
          {maxGraphemes !== undefined && <GraphemeCounter text={field.value} max={maxGraphemes} />}
        </FieldFrame>
      </Pressable>
      <FieldError message={isErrorTextHidden ? undefined : fieldState.error?.message} hint={hint} />
    </View>
  );
}

const nextFieldProps: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

function GraphemeCounter({ text, max }: { text: string; max: number }) {
  const graphemeCount = getGraphemeCount(text);

  return (
    <AppText
      variant="caption"
      align="right"
      color={graphemeCount > max ? 'danger' : 'textSecondary'}
    >
      {graphemeCount.toLocaleString('en')} / {max.toLocaleString('en')}
    </AppText>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: textStyles.body.lineHeight,
      padding: 0,
      fontFamily: textStyles.body.fontFamily,
      fontSize: textStyles.body.fontSize,
      color: colors.text,
    },
    multiline: {
      minHeight: textStyles.body.lineHeight * 4,
      maxHeight: textStyles.body.lineHeight * 9,
      lineHeight: textStyles.body.lineHeight,
      textAlignVertical: 'top',
    },
  });
