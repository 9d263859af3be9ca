import { useCallback } from 'react';

import { sendRequest } from '@/api/baseQuery';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/sessionSlice';

/** Returns a function that signs out at once, also offline, and asks the server to revoke. */
export function useSignOut(): () => void {
  const appDispatch = useAppDispatch();
  return useCallback(() => {
    appDispatch((dispatch, getState) => {
      // Not the generated mutation: clearing the cache aborts running mutations.
      void sendRequest({ url: '/auth/signout', method: 'POST' }, { dispatch, getState });
      dispatch(signedOut());
    });
  }, [appDispatch]);
}
