import { useIsFocused } from '@react-navigation/native';

import { useIsInForeground } from './useIsInForeground';

/** False while the app is in the background, the phone is locked or another screen is on top. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  return useIsInForeground() && isFocused;
}
