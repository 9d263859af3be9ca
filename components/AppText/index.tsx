import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  fontFamilies,
  maxFontScales,
  textStyles,
  type FontWeight,
  type TextVariant,
} from '@/constants/textStyles';
import { useTheme } from '@/hooks/useTheme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  maxFontSizeMultiplier = maxFontScales[variant],
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
