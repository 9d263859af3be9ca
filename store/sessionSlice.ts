import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CurrentUser } from '@/api/generated';

export interface SessionState {
  token: string | null;
  user: CurrentUser | null;
}

const initialState: SessionState = { token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<{ token: string; user: CurrentUser }>) => ({
      token: payload.token,
      user: payload.user,
    }),
    signedOut: () => initialState,
    tokenRestored(state, { payload }: PayloadAction<string>) {
      state.token = payload;
    },
    userUpdated(state, { payload }: PayloadAction<CurrentUser>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
  },
});

export const { signedIn, signedOut, tokenRestored, userUpdated } = sessionSlice.actions;
export const { selectToken, selectUser } = sessionSlice.selectors;
