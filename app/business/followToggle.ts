import { api } from '@/api/generated';
import { createToggle } from '@/store/createToggle';
import { notifySuccess } from '@/utils/toast';

export const followToggle = createToggle({
  name: 'pendingFollows',
  async sendRequest({ id: pageId, isOn }, dispatch) {
    const endpoint = isOn ? api.endpoints.followBusinessPage : api.endpoints.unfollowBusinessPage;
    await dispatch(endpoint.initiate({ pageId }, { track: false })).unwrap();
    if (isOn) notifySuccess('Their news will show in your Feed');
  },
  updateCache({ id: pageId, isOn }, dispatch) {
    const update = (page: { isFollowed: boolean }) => void (page.isFollowed = isOn);
    dispatch(api.util.updateQueryData('getBusinessPage', { pageId }, update));
  },
});
