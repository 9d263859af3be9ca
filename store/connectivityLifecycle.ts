import { AppState } from 'react-native';

import { baseApi } from '@/api/baseApi';
import { sendRequest } from '@/api/baseQuery';
import { refetchSubscribedQueries } from '@/api/refetchSubscribedQueries';

import { networkChanged, networkTypeChanged, selectConnectivityStatus } from './connectivitySlice';
import type { AppThunk, StartListening } from './types';

const healthCheckIntervalMs = 5_000;

/** Feeds network and foreground changes to the store. The thunk returns the unsubscribe function. */
export function subscribeToDeviceState(): AppThunk<() => void> {
  return (dispatch, _getState, { network }) => {
    const { onFocus, onFocusLost } = baseApi.internalActions;
    const unsubscribeFromNetwork = network.subscribe((isConnected, networkType) => {
      dispatch(networkTypeChanged(networkType));
      dispatch(networkChanged(isConnected));
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      dispatch(status === 'active' ? onFocus() : onFocusLost());
      if (status === 'active') dispatch(refetchSubscribedQueries());
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  };
}

/** Refetches after a reconnection, and polls the health check while the server is unreachable. */
export function addConnectivityListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectConnectivityStatus(state) !== selectConnectivityStatus(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      const status = selectConnectivityStatus(getState());
      if (status === 'online') dispatch(refetchSubscribedQueries());

      // The next status change cancels this listener, which ends the loop.
      while (status === 'unreachable') {
        await delay(healthCheckIntervalMs);
        await sendRequest({ url: '/healthz' }, { dispatch, getState });
      }
    },
  });
}
