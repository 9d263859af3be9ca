import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { injectSlice } from '@/store/rootReducer';

// These keep the stored slice well under 1 MB.
const maxDraftCount = 25;
const maxDraftLength = 10_000;

type Draft = { userId: string; text: string };

const draftSlice = createSlice({
  name: 'chatDrafts',
  initialState: { drafts: [] as Draft[] },
  reducers: {
    draftChanged(state, { payload: { userId, text } }: PayloadAction<Draft>) {
      const others = state.drafts.filter((draft) => draft.userId !== userId);
      const changed = text.trim() ? [{ userId, text: text.slice(0, maxDraftLength) }] : [];
      state.drafts = [...changed, ...others].slice(0, maxDraftCount);
    },
  },
});

export const { draftChanged } = draftSlice.actions;

const selectDraftState = injectSlice(draftSlice, { isPersisted: true });

export function selectDraft(rootState: object, userId: string): string {
  return selectDraftState(rootState).drafts.find((draft) => draft.userId === userId)?.text ?? '';
}
