import { useMemo } from 'react';

import type { ThemeColors } from '@/constants/colors';

import { useTheme } from './useTheme';

/** Returns the styles for the current theme. Define `createStyles` at module level. */
export function useThemedStyles<Styles>(createStyles: (colors: ThemeColors) => Styles): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
