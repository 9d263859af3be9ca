import type { ListPrefetch } from '@/app/navigation/types';
import { selectUser } from '@/store/sessionSlice';

import { buildCardQuery, createInitialFilter } from './driverFilter';
import { useCardList } from './hooks/pagedLists';

export const prefetchCardList: ListPrefetch = () => (dispatch, getState) => {
  const filter = createInitialFilter(selectUser(getState()));
  return dispatch(useCardList.subscribe(buildCardQuery(filter)));
};
