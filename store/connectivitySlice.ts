import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ConnectivityStatus = 'online' | 'offline' | 'unreachable';

export interface ConnectivityState {
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  /** Such as `wifi` or `cellular`. */
  networkType?: string;
}

const initialState: ConnectivityState = { isNetworkConnected: true, isServerReachable: true };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      // Failures from before a reconnection say nothing about the new network.
      if (isConnected && !state.isNetworkConnected) state.isServerReachable = true;
      state.isNetworkConnected = isConnected;
    },
    networkTypeChanged(state, { payload: networkType }: PayloadAction<string | undefined>) {
      state.networkType = networkType;
    },
    serverReachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isServerReachable = isReachable;
    },
  },
  selectors: {
    selectConnectivityStatus(state): ConnectivityStatus {
      if (!state.isNetworkConnected) return 'offline';
      return state.isServerReachable ? 'online' : 'unreachable';
    },
  },
});

export const { networkChanged, networkTypeChanged, serverReachabilityChanged } =
  connectivitySlice.actions;
export const { selectConnectivityStatus } = connectivitySlice.selectors;
