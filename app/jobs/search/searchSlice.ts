import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { injectSlice } from '@/store/rootReducer';

import { emptyCriteria, type JobCriteria, type JobSort } from './criteria';

const initialState: { criteria: JobCriteria; sort: JobSort } = {
  criteria: emptyCriteria,
  sort: 'newest',
};

const jobSearchSlice = createSlice({
  name: 'jobSearch',
  initialState,
  reducers: {
    criteriaChanged(state, { payload }: PayloadAction<Partial<JobCriteria>>) {
      Object.assign(state.criteria, payload);
    },
    sortChanged(state, { payload }: PayloadAction<JobSort>) {
      state.sort = payload;
    },
  },
});

export const { criteriaChanged, sortChanged } = jobSearchSlice.actions;

/** The search is persisted, so that after an offline restart it names the cached list. */
export const selectJobSearch = injectSlice(jobSearchSlice, { isPersisted: true });
