import { StyleSheet, View } from 'react-native';

import { LabelIcon } from '@/components/Icon';
import { IconAction } from '@/components/IconAction';
import { SheetAwareInput } from '@/components/SheetAwareInput';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE, textStyles } from '@/constants/textStyles';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type SearchBarProps = {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
};

export function SearchBar({ value, onChangeText, placeholder, autoFocus }: SearchBarProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.bar}>
      <LabelIcon
        name="magnify"
        size={22}
        color="textSecondary"
        maxFontScale={MAX_PINNED_FONT_SCALE}
      />
      <SheetAwareInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconAction
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      paddingVertical: 0,
      fontFamily: textStyles.body.fontFamily,
      fontSize: textStyles.body.fontSize,
      color: colors.text,
    },
  });
