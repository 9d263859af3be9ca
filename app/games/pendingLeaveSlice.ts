import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { injectSlice } from '@/store/rootReducer';
import { signedIn } from '@/store/sessionSlice';

/** The matches whose `match:leave` the server has not acked. */
const pendingLeaveSlice = createSlice({
  name: 'pendingMatchLeaves',
  initialState: { matchIds: [] as string[] },
  reducers: {
    leaveQueued(state, { payload: matchId }: PayloadAction<string>) {
      if (!state.matchIds.includes(matchId)) state.matchIds.push(matchId);
    },
    leaveDequeued(state, { payload: matchId }: PayloadAction<string>) {
      const index = state.matchIds.indexOf(matchId);
      if (index >= 0) state.matchIds.splice(index, 1);
    },
  },
  // A match screen that sign-out unmounts queues its leave after the slice has been reset.
  extraReducers: (builder) => builder.addCase(signedIn, () => ({ matchIds: [] })),
});

export const { leaveQueued, leaveDequeued } = pendingLeaveSlice.actions;
export const selectPendingLeaves = injectSlice(pendingLeaveSlice);
