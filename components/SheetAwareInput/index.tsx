import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useIsInsideSheet } from '@/components/Sheet/SheetContext';
import { maxFontScales } from '@/constants/textStyles';
import { useTheme } from '@/hooks/useTheme';

type SheetAwareInputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library types its ref as gesture-handler's wrapper, but forwards the native TextInput.
const SheetInput = BottomSheetTextInput as ComponentType<SheetAwareInputProps>;

/** A themed TextInput. Inside a Sheet, it also moves the sheet above the keyboard. */
export function SheetAwareInput(props: SheetAwareInputProps) {
  const { colors, isDark } = useTheme();
  const Input = useIsInsideSheet() ? SheetInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScales.body}
      {...props}
    />
  );
}
