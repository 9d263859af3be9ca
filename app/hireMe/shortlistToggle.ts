import { api } from '@/api/generated';
import { createToggle } from '@/store/createToggle';

import { useCardList } from './hooks/pagedLists';

export const shortlistToggle = createToggle({
  name: 'pendingStars',
  sendRequest({ id: driverId, isOn }, dispatch) {
    const endpoint = isOn ? api.endpoints.addToShortlist : api.endpoints.removeFromShortlist;
    return dispatch(endpoint.initiate({ driverId }, { track: false })).unwrap();
  },
  updateCache({ id: userId, isOn }, dispatch) {
    const update = (item: { isShortlisted: boolean }) => void (item.isShortlisted = isOn);
    dispatch(useCardList.patchItem(({ driver }) => driver.id === userId, update));
    dispatch(api.util.updateQueryData('getDriverProfile', { userId }, update));
  },
});
