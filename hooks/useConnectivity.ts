import { type ConnectivityStatus, selectConnectivityStatus } from '@/store/connectivitySlice';
import { useAppSelector } from '@/store/hooks';

/**
 * `offline` means that the phone has no network, and disables writes. `unreachable` means that the
 * last request got no response; writes stay enabled, so that the user can retry.
 */
export function useConnectivity(): { status: ConnectivityStatus; isOffline: boolean } {
  const status = useAppSelector(selectConnectivityStatus);
  return { status, isOffline: status === 'offline' };
}
