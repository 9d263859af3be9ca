import { baseApi } from '@/api/baseApi';

import { selectUser, signedIn, signedOut, tokenRestored } from './sessionSlice';
import type { AppThunk, StartListening } from './types';

export const tokenStorageKey = 'sessionToken';

/**
 * Joins the stored token to the rehydrated user. Either one alone is discarded: the iOS keychain
 * outlives an uninstall, and a restored backup has no token.
 */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage, crashReports }) => {
    const token = await secureStorage.getItem(tokenStorageKey).catch(crashReports.captureError);
    dispatch(token && selectUser(getState()) ? tokenRestored(token) : signedOut());
  };
}

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: signedIn,
    effect: ({ payload }, { extra }) => extra.secureStorage.setItem(tokenStorageKey, payload.token),
  });

  startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(baseApi.util.resetApiState());
      await Promise.all([
        extra.secureStorage.removeItem(tokenStorageKey),
        extra.imageCache.clear(),
      ]);
    },
  });
}
