import { api } from '@/api/generated';
import { useRealtimeEvent } from '@/api/realtime';
import { useAppDispatch } from '@/store/hooks';

/** Refreshes applications and their counts on a notification, because every change sends one. */
export function ApplicationListener() {
  const dispatch = useAppDispatch();

  useRealtimeEvent('inbox:changed', () => {
    dispatch(api.util.invalidateTags(['Application', 'OwnJob']));
  });

  return null;
}
