import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean, networkType?: string) => void) => () => void;
}

export const network: NetworkService = {
  subscribe(listener) {
    // NetInfo's default reachability check polls a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected, type }) =>
      listener(isConnected !== false, type),
    );
  },
};
