import { useCallback } from 'react';

import { useConnectedEffect, useRealtime } from '@/api/realtime';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { leaveDequeued, selectPendingLeaves } from '../pendingLeaveSlice';

/** Sends each pending `match:leave`, and again after every reconnect until it is acked. */
export function MatchLeaveSender() {
  const dispatch = useAppDispatch();
  const { sendRequest } = useRealtime();
  const { matchIds } = useAppSelector(selectPendingLeaves);

  useConnectedEffect(
    useCallback(() => {
      for (const matchId of matchIds) {
        sendRequest('match:leave', { matchId }).then(
          () => dispatch(leaveDequeued(matchId)),
          () => undefined,
        );
      }
    }, [dispatch, matchIds, sendRequest]),
  );
  return null;
}
