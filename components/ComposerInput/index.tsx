import { StyleSheet } from 'react-native';

import { SheetAwareInput } from '@/components/SheetAwareInput';
import type { ThemeColors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { textStyles } from '@/constants/textStyles';
import { useLineHeight } from '@/hooks/useLineHeight';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const MAX_HEIGHT = 132;
const VERTICAL_PADDING = 11;

type ComposerInputProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  /** Without it the text cannot be changed, and the keyboard stays open. */
  onChangeText: ((text: string) => void) | undefined;
};

/** The rounded input beside a Send button. It grows with its text, then scrolls. */
export function ComposerInput({ label, value, onChangeText }: ComposerInputProps) {
  const styles = useThemedStyles(createStyles);
  const emptyHeight = useLineHeight('body') + 2 * VERTICAL_PADDING;

  return (
    <SheetAwareInput
      aria-label={label}
      placeholder={label}
      multiline
      value={value}
      onChangeText={onChangeText}
      style={[styles.input, value === '' && { height: emptyHeight }]}
    />
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    input: {
      ...textStyles.body,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      maxHeight: MAX_HEIGHT,
      paddingHorizontal: spacing.card,
      paddingTop: VERTICAL_PADDING,
      paddingBottom: VERTICAL_PADDING,
      borderRadius: sizes.touchTarget / 2,
      color: colors.text,
      backgroundColor: colors.surfaceMuted,
    },
  });
