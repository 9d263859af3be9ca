import { useRef, useState } from 'react';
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
import { FieldContainer, type FieldRef } from '@/components/FieldContainer';
import { FieldError } from '@/components/FieldError';
import { FieldFrame } from '@/components/FieldFrame';
import { SheetAwareInput } from '@/components/SheetAwareInput';
import type { ThemeColors } from '@/constants/colors';
import { textStyles } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLineHeight } from '@/hooks/useLineHeight';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { getGraphemeCount } from '@/utils/text';

export type LabelledInputProps = Omit<
  TextInputProps,
  'onFocus' | 'onBlur' | 'maxLength' | 'style'
> & {
  ref?: FieldRef;
  label: string;
  value: string;
  errorMessage?: string;
  hint?: string;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  /** Shows a counter. Longer text is kept, and the form's schema refuses it. */
  maxGraphemes?: number;
  /** Wraps one long line, such as a headline. Unlike with `multiline`, Return ends the input. */
  isWrapping?: boolean;
  /** For fields side by side, which share one FieldError under their row. */
  isErrorTextHidden?: boolean;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A text input with its label inside. `returnKeyType="next"` moves to the next text input. */
export function LabelledInput({
  ref,
  label,
  errorMessage,
  hint,
  prefix,
  maxGraphemes,
  placeholder,
  isWrapping = false,
  isErrorTextHidden = false,
  onBlur,
  style,
  ...inputProps
}: LabelledInputProps) {
  const styles = useThemedStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const multilineStyle = [styles.multiline, { minHeight: useLineHeight('body') * 4 }];
  // A single-line input would clip a large placeholder, so it shows under the field instead.
  const isPlaceholderBelow = useIsLargeText() && !isWrapping && !inputProps.multiline;
  const shownHint = hint ?? (isPlaceholderBelow && !inputProps.value ? placeholder : undefined);

  return (
    <FieldContainer ref={ref} inputRef={inputRef} style={style}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame label={label} isFocused={isFocused} hasError={errorMessage !== undefined}>
          <View style={styles.row}>
            {prefix && <AppText>{prefix}</AppText>}
            <SheetAwareInput
              {...(isWrapping && wrappingProps)}
              {...(inputProps.returnKeyType === 'next' && nextFieldProps)}
              {...inputProps}
              ref={inputRef}
              placeholder={isPlaceholderBelow ? undefined : placeholder}
              aria-label={label}
              accessibilityHint={errorMessage ?? shownHint}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                onBlur?.();
              }}
              style={[styles.input, inputProps.multiline && multilineStyle]}
            />
          </View>
          {maxGraphemes !== undefined && (
            <GraphemeCounter text={inputProps.value} max={maxGraphemes} />
          )}
        </FieldFrame>
      </Pressable>
      <FieldError message={isErrorTextHidden ? undefined : errorMessage} hint={shownHint} />
    </FieldContainer>
  );
}

const wrappingProps: TextInputProps = { multiline: true, submitBehavior: 'blurAndSubmit' };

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
      maxHeight: textStyles.body.lineHeight * 9,
      lineHeight: textStyles.body.lineHeight,
      textAlignVertical: 'top',
    },
  });
