import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalImage } from '@/device/imagePicker';
import { injectSlice } from '@/store/rootReducer';

// These keep the stored slice well under 1 MB.
const maxDraftCount = 25;
const maxDraftLength = 10_000;

type Draft = { userId: string; text: string; image?: LocalImage };

const draftSlice = createSlice({
  name: 'chatDrafts',
  initialState: { drafts: [] as Draft[] },
  reducers: {
    /** A field that the payload omits keeps its value. */
    draftChanged(state, { payload }: PayloadAction<Partial<Draft> & { userId: string }>) {
      const { userId } = payload;
      const previous = state.drafts.find((draft) => draft.userId === userId);
      const { text = '', image } = { ...previous, ...payload };
      const others = state.drafts.filter((draft) => draft.userId !== userId);
      const changed =
        text.trim() || image ? [{ userId, text: text.slice(0, maxDraftLength), image }] : [];
      state.drafts = [...changed, ...others].slice(0, maxDraftCount);
    },
  },
});

export const { draftChanged } = draftSlice.actions;

const selectDraftState = injectSlice(draftSlice, { isPersisted: true });

export function selectDraft(rootState: object, userId: string): Draft | undefined {
  return selectDraftState(rootState).drafts.find((draft) => draft.userId === userId);
}
