import { api, type NotificationCategory } from '@/api/generated';
import { createToggle } from '@/store/createToggle';

/** Whether a category sends push notifications. The id is a `NotificationCategory`. */
export const pushSettingToggle = createToggle({
  name: 'pendingPushSettings',
  sendRequest({ id, isOn }, dispatch) {
    const updatePushSettingRequest = { category: id as NotificationCategory, isEnabled: isOn };
    return dispatch(
      api.endpoints.updatePushSetting.initiate({ updatePushSettingRequest }, { track: false }),
    ).unwrap();
  },
  updateCache({ id, isOn }, dispatch) {
    dispatch(
      api.util.updateQueryData('getPushSettings', undefined, (settings) => {
        const others = settings.disabledCategories.filter((category) => category !== id);
        settings.disabledCategories = isOn ? others : [...others, id as NotificationCategory];
      }),
    );
  },
});
