import { useContext, useEffect, useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import type { EffectCallback } from 'react';

import type { RealtimeClient, RealtimeStatus } from './RealtimeClient';
import { RealtimeContext } from './RealtimeContext';
import type { EventPayload, EventType } from './protocol';

export type Realtime = Pick<RealtimeClient, 'sendRequest' | 'sendWithoutAck' | 'addEventListener'>;

/** Returns the typed client. The object and its functions keep their identity between renders. */
export function useRealtime(): Realtime {
  return useContext(RealtimeContext).client;
}

export function useRealtimeStatus(): RealtimeStatus {
  const { client } = useContext(RealtimeContext);
  return useSyncExternalStore(client.addStatusListener, client.getStatus);
}

/** Calls the latest `handler` with each server event of `type` while the component is mounted. */
export function useRealtimeEvent<Type extends EventType>(
  type: Type,
  handler: (payload: EventPayload<Type>) => void,
): void {
  const { client } = useContext(RealtimeContext);
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(
    () => client.addEventListener(type, (payload) => handlerRef.current(payload)),
    [client, type],
  );
}

/**
 * Runs `effect` on mount if connected, and again after every reconnect: subscribe there first, then
 * fetch what was missed. Its cleanup runs when the socket is lost and on unmount. Like
 * `useFocusEffect`, it also runs again when `effect` changes, so wrap that in `useCallback`.
 */
export function useConnectedEffect(effect: EffectCallback): void {
  const { client } = useContext(RealtimeContext);
  const connectionId = useSyncExternalStore(client.addStatusListener, client.getConnectionId);
  useEffect(() => (connectionId === null ? undefined : effect()), [connectionId, effect]);
}

/** Keeps the socket open while the app is in the background, as during a call. */
export function useBackgroundConnection(isEnabled = true): void {
  const { acquireBackgroundHold } = useContext(RealtimeContext);
  useEffect(
    () => (isEnabled ? acquireBackgroundHold() : undefined),
    [acquireBackgroundHold, isEnabled],
  );
}
