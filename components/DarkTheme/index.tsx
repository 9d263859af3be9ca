import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ThemeProvider } from '@/hooks/useTheme';

/** A screen of video or of a photo is dark in both themes. */
export function DarkTheme({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();

  return (
    <ThemeProvider preference="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
