import { useCallback, useEffect, useRef, useState } from 'react';

import { api, type CallState, type MediaGrant } from '@/api/generated';
import { getErrorCode } from '@/api/problem';
import {
  useBackgroundConnection,
  useConnectedEffect,
  useRealtime,
  useRealtimeEvent,
} from '@/api/realtime';
import { useAppDispatch } from '@/store/hooks';
import { createId } from '@/utils/ids';

const JOIN_TIMEOUT_MS = 15_000;

export type CallEndReason =
  'full' | 'closed' | 'replaced' | 'unreachable' | 'offline' | 'microphone' | 'left';

/**
 * Holds a slot in `roomId` while mounted, and takes it again after each reconnect.
 * `onEnd` must keep its identity. The state is `undefined` until the first join.
 */
export function useCallMembership(roomId: string, onEnd: (reason: CallEndReason) => void) {
  const dispatch = useAppDispatch();
  const { sendRequest } = useRealtime();
  const [joinId] = useState(createId);
  const [state, setState] = useState<CallState>();
  const unusedGrantRef = useRef<MediaGrant>(undefined);
  // A ref, because `joinRoom` must keep its identity.
  const isRejoinRef = useRef(false);
  const [hasJoined, setHasJoined] = useState(false);
  useBackgroundConnection();

  const applyState = useCallback(
    (next: CallState) => setState((last) => (last && last.version > next.version ? last : next)),
    [],
  );

  const joinRoom = useCallback(async () => {
    const request = { roomId, joinId, isRejoin: isRejoinRef.current };
    const ack = await sendRequest('room:join', request).catch((error: unknown) => {
      if (getErrorCode(error) === 'not_found') onEnd('closed');
      throw error;
    });
    if (!ack.state || !ack.media) {
      onEnd(ack.status === 'replaced' ? 'replaced' : 'full');
      throw new Error(`room:join for room ${roomId} was acked with status ${ack.status}`);
    }
    isRejoinRef.current = true;
    applyState(ack.state);
    return ack.media;
  }, [applyState, joinId, onEnd, roomId, sendRequest]);

  // Any other failure is left to the timeout below or, during a call, to the relay's reconnect.
  useConnectedEffect(
    useCallback(() => {
      joinRoom().then(
        (grant) => {
          unusedGrantRef.current = grant;
          setHasJoined(true);
        },
        () => undefined,
      );
    }, [joinRoom]),
  );

  useEffect(() => {
    if (hasJoined) return undefined;
    const timer = setTimeout(() => onEnd('unreachable'), JOIN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasJoined, onEnd]);

  useEffect(
    () => () => {
      // Without an ack the slot expires by itself.
      sendRequest('room:leave', { joinId }).then(
        () => dispatch(api.util.invalidateTags(['CallRoom'])),
        () => undefined,
      );
    },
    [dispatch, joinId, sendRequest],
  );

  useRealtimeEvent('room:state', (next) => next.roomId === roomId && applyState(next));
  useRealtimeEvent('room:removed', (removal) => removal.joinId === joinId && onEnd(removal.reason));

  const getGrant = useCallback(async () => {
    const grant = unusedGrantRef.current;
    unusedGrantRef.current = undefined;
    return grant ?? joinRoom();
  }, [joinRoom]);

  return { state: hasJoined ? state : undefined, getGrant };
}
