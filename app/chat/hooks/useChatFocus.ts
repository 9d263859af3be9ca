import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch } from '@/store/hooks';

import { chatBlurred, chatFocused } from '../focusedChatSlice';

/** Records in the store whether the chat with `userId` is the focused screen. */
export function useChatFocus(userId: string): void {
  const dispatch = useAppDispatch();

  useFocusEffect(
    useCallback(() => {
      dispatch(chatFocused(userId));
      return () => void dispatch(chatBlurred(userId));
    }, [dispatch, userId]),
  );
}
