import { Toast } from 'toastify-react-native';

import { api } from '@/api/generated';

import { selectUser, signedIn, signedOut, tokenRestored, userUpdated } from './sessionSlice';
import type { AppThunk, StartListening } from './types';

const tokenStorageKey = 'sessionToken';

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
    matcher: api.endpoints.getCurrentUser.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userUpdated(payload)),
  });

  startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch, extra }) => {
      Toast.hide();
      dispatch(api.util.resetApiState());
      await Promise.all([
        extra.secureStorage.removeItem(tokenStorageKey),
        extra.imageCache.clear(),
      ]).finally(extra.sharing.deleteTemporaryFiles);
    },
  });
}
