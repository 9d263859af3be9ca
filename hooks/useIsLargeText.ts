import { useWindowDimensions } from 'react-native';

/** The window width that side-by-side content needs at the default text size. */
const MIN_ROW_WIDTH = 280;

/** Whether the text is so large for this window that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
