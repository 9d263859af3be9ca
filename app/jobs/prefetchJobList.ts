import type { ListPrefetch } from '@/app/navigation/types';

import { useJobList } from './jobLists';
import { createJobFilter } from './search/criteria';
import { selectJobSearch } from './search/searchSlice';

/** Fetches the stored search, which is the list that the Jobs tab opens with. */
export const prefetchJobList: ListPrefetch = () => (dispatch, getState) => {
  const { criteria, sort } = selectJobSearch(getState());
  return dispatch(useJobList.subscribe({ ...createJobFilter(criteria), sort }));
};
