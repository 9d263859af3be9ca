import { useWindowDimensions } from 'react-native';

import { maxFontScales, textStyles, type TextVariant } from '@/constants/textStyles';

/** The height of one line of `variant` at the phone's text size. */
export function useLineHeight(variant: TextVariant): number {
  const { fontScale } = useWindowDimensions();
  return textStyles[variant].lineHeight * Math.min(fontScale, maxFontScales[variant]);
}
