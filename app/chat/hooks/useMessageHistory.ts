import { useCallback, useEffect, useState } from 'react';

import { useConnectedEffect } from '@/api/realtime';
import { useAppDispatch } from '@/store/hooks';

import {
  backfillHistory,
  fetchEarlierMessages,
  trimHistory,
  useGetMessageHistoryQuery,
} from '../historyApi';

export type PagingStatus = 'idle' | 'loading' | 'failed';

/** Returns the history of the chat with `userId`, which it backfills after every connect. */
export function useMessageHistory(userId: string) {
  const dispatch = useAppDispatch();
  const query = useGetMessageHistoryQuery(userId, { refetchOnMountOrArgChange: true });
  const [pagingStatus, setPagingStatus] = useState<PagingStatus>('idle');
  const oldestSequence = query.currentData?.messages[0]?.sequence ?? 1;

  useConnectedEffect(useCallback(() => void dispatch(backfillHistory(userId)), [dispatch, userId]));

  useEffect(() => () => void dispatch(trimHistory(userId)), [dispatch, userId]);

  async function fetchEarlierPage() {
    if (oldestSequence === 1 || pagingStatus === 'loading') return;
    setPagingStatus('loading');
    const isLoaded = await dispatch(fetchEarlierMessages(userId, oldestSequence));
    setPagingStatus(isLoaded ? 'idle' : 'failed');
  }

  return { query, pagingStatus, fetchEarlierPage };
}
