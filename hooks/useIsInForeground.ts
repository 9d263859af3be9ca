import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// `inactive` counts as foreground: iOS reports it under a system prompt and the app switcher.
const isAppInForeground = () => AppState.currentState !== 'background';

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}
