import { useCallback } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionRevocation';

/** Returns a function that signs out at once, and revokes the session when the server is reachable. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  const { crashReports } = useDevice();
  return useCallback(() => {
    dispatch(signOut()).catch(crashReports.captureError);
  }, [crashReports, dispatch]);
}
