import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { injectSlice } from '@/store/rootReducer';

/** The games that may see the driver's name. */
const nameConsentSlice = createSlice({
  name: 'gameNameConsent',
  initialState: { gameIds: [] as string[] },
  reducers: {
    nameConsentChanged(state, { payload }: PayloadAction<{ gameId: string; isShared: boolean }>) {
      state.gameIds = state.gameIds.filter((gameId) => gameId !== payload.gameId);
      if (payload.isShared) state.gameIds.push(payload.gameId);
    },
  },
});

export const { nameConsentChanged } = nameConsentSlice.actions;
export const selectNameConsent = injectSlice(nameConsentSlice, { isPersisted: true });
