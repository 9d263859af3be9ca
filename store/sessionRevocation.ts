import { isAnyOf } from '@reduxjs/toolkit';
import { isAxiosError } from 'axios';

import { createAuthorizationHeaders, httpClient } from '@/api/httpClient';
import { getApiUrl } from '@/config/apiUrl';

import {
  networkChanged,
  selectConnectivityStatus,
  serverReachabilityChanged,
} from './connectivitySlice';
import { selectToken, signedIn, signedOut } from './sessionSlice';
import type { AppThunk, StartListening } from './types';

const unrevokedTokenKey = 'unrevokedSessionToken';

/** Returns whether the session has ended. `sendRequest` would use the next account's token. */
function requestRevocation(token: string): Promise<boolean> {
  return httpClient
    .post('/auth/signout', undefined, {
      baseURL: getApiUrl(),
      headers: createAuthorizationHeaders(token),
    })
    .then(
      () => true,
      (error: unknown) => isAxiosError(error) && error.response?.status === 401,
    );
}

/** Revokes the last signed-out session, unless the server has already confirmed its end. */
function revokePendingSession(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { secureStorage }) => {
    const token = await secureStorage.getItem(unrevokedTokenKey);
    if (!token || !(await requestRevocation(token))) return;
    // Another account may have signed out during the request.
    if ((await secureStorage.getItem(unrevokedTokenKey)) === token) {
      await secureStorage.removeItem(unrevokedTokenKey);
    }
  };
}

/** Signs out at once, also offline. The token stays in secure storage until it is revoked. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    const token = selectToken(getState());
    dispatch(signedOut());
    if (!token) return;
    await secureStorage.setItem(unrevokedTokenKey, token);
    await dispatch(revokePendingSession());
  };
}

/** Retries whenever a connection is likely: at start-up, on reconnection and after a sign-in. */
export function addRevocationListener(startListening: StartListening): void {
  startListening({
    // The network service also emits the current state at start-up.
    predicate: (action, state) =>
      isAnyOf(networkChanged, serverReachabilityChanged, signedIn)(action) &&
      selectConnectivityStatus(state) === 'online',
    effect: (_action, { dispatch }) => dispatch(revokePendingSession()),
  });
}
