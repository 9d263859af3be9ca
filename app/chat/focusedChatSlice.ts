import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { injectSlice } from '@/store/rootReducer';
import type { RootState } from '@/store/types';

const focusedChatSlice = createSlice({
  name: 'focusedChat',
  initialState: { userId: null as string | null },
  reducers: {
    chatFocused(state, { payload: userId }: PayloadAction<string>) {
      state.userId = userId;
    },
    chatBlurred(state, { payload: userId }: PayloadAction<string>) {
      if (state.userId === userId) state.userId = null;
    },
  },
});

export const { chatFocused, chatBlurred } = focusedChatSlice.actions;

const selectFocusedChat = injectSlice(focusedChatSlice);

/** A chat is not visible in the background, where a call keeps the socket open. */
export function selectIsChatVisible(state: RootState, userId: string): boolean {
  return state.api.config.focused && selectFocusedChat(state).userId === userId;
}
