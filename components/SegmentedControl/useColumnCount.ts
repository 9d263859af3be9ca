import { useWindowDimensions } from 'react-native';

import { spacing } from '@/constants/spacing';
import { maxFontScales, textStyles } from '@/constants/textStyles';

/** A segment's padding and border, on both sides of its label. */
const LABEL_PADDING = 16;
/** A generous average width of a semibold letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.6;

/** The most equal, page-wide columns that break no word of `labels` and leave no row partly empty. */
export function useColumnCount(labels: string[]): number {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = textStyles.secondary.fontSize * Math.min(fontScale, maxFontScales.secondary);
  const wordLengths = labels.flatMap((label) => label.split(' ')).map((word) => word.length);
  const minColumnWidth = Math.max(...wordLengths) * fontSize * LETTER_WIDTH_RATIO + LABEL_PADDING;
  const maxColumnCount = Math.floor((width - 2 * spacing.page) / minColumnWidth);

  for (let count = maxColumnCount; count > 1; count--) {
    if (labels.length % count === 0) return count;
  }
  return 1;
}
