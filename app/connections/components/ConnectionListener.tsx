import { api } from '@/api/generated';
import { useRealtimeEvent } from '@/api/realtime';
import { useAppDispatch } from '@/store/hooks';

import { invalidateUserContent } from '../cache';

/** Applies the requests, answers and blocks that other users and other phones make. */
export function ConnectionListener() {
  const dispatch = useAppDispatch();

  useRealtimeEvent('connection:changed', ({ state }) => {
    const isBlock = state === 'blocked' || state === 'unavailable';
    dispatch(isBlock ? invalidateUserContent() : api.util.invalidateTags(['Connection', 'Driver']));
  });

  return null;
}
