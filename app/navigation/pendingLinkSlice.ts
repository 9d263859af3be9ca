import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { injectSlice } from '@/store/rootReducer';

const initialState: { path: string | null } = { path: null };

const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    /** Opens a deep-link path, such as `jobs/<id>`, as soon as an onboarded user is signed in. */
    linkReceived: (_state, { payload }: PayloadAction<string>) => ({ path: payload }),
    linkHandled: () => initialState,
  },
});

export const { linkReceived, linkHandled } = pendingLinkSlice.actions;
export const selectPendingLink = injectSlice(pendingLinkSlice);
