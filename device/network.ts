import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkService {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean, networkType?: string) => void) => () => void;
}

export const network: NetworkService = {
  subscribe(listener) {
    // NetInfo's default reachability check polls a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(({ isConnected, type }) =>
      listener(isConnected !== false, type),
    );
    // iOS sends no network event to a suspended app, which would otherwise resume as offline.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
