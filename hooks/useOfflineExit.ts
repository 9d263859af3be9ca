import { useEffect, useEffectEvent } from 'react';

import { useConnectivity } from './useConnectivity';

// A handover from Wi-Fi to mobile data reports no network for a moment.
const HANDOVER_TIMEOUT_MS = 3000;

/** Calls `onOffline` once the phone has stayed offline, so that a live screen can close. */
export function useOfflineExit(onOffline: () => void): void {
  const { isOffline } = useConnectivity();
  const handleOffline = useEffectEvent(onOffline);

  useEffect(() => {
    if (!isOffline) return undefined;
    const timer = setTimeout(() => handleOffline(), HANDOVER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOffline]);
}
