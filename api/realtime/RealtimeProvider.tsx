import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { getApiUrl } from '@/config/apiUrl';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToken, selectUser, signedOut } from '@/store/sessionSlice';

import { RealtimeClient } from './RealtimeClient';
import { RealtimeContext, type RealtimeContextValue } from './RealtimeContext';

/**
 * Keeps the socket open while an onboarded user has the app in the foreground with a network.
 * Closing it in the background is what makes the server send push notifications instead.
 */
export function RealtimeProvider({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isOnboarded = useAppSelector((state) => selectUser(state)?.isOnboarded === true);
  const { status: connectivityStatus, isOffline } = useConnectivity();
  const networkType = useAppSelector((state) => state.connectivity.networkType);
  const isInForeground = useIsInForeground();
  const [client] = useState(() => new RealtimeClient());
  const [backgroundHoldCount, setBackgroundHoldCount] = useState(0);

  const shouldConnect = isOnboarded && !isOffline && (isInForeground || backgroundHoldCount > 0);

  // A change of `networkType` replaces the socket, which would otherwise die without a close event.
  useEffect(() => {
    if (!shouldConnect || token === null) return undefined;
    client.connect({
      url: `${getApiUrl().replace(/^http/, 'ws')}/ws`,
      token,
      onUnauthenticated: () => dispatch(signedOut()),
    });
    return () => client.disconnect();
  }, [client, dispatch, networkType, shouldConnect, token]);

  // When HTTP requests start or stop reaching the server, the socket is probably affected too.
  useEffect(() => client.checkConnection(), [client, connectivityStatus]);

  const value = useMemo<RealtimeContextValue>(
    () => ({
      client,
      acquireBackgroundHold: () => {
        setBackgroundHoldCount((count) => count + 1);
        return () => setBackgroundHoldCount((count) => count - 1);
      },
    }),
    [client],
  );

  return <RealtimeContext value={value}>{children}</RealtimeContext>;
}
