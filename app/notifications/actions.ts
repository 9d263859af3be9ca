import { api } from '@/api/generated';
import { linkReceived } from '@/app/navigation/pendingLinkSlice';
import type { NotificationTap } from '@/device/notifications';
import { selectUser } from '@/store/sessionSlice';
import type { AppThunk } from '@/store/types';

/** Opens the notification's screen, and marks it as read. */
export function openNotification({ id, linkPath }: NotificationTap): AppThunk<void> {
  return (dispatch) => {
    dispatch(linkReceived(linkPath));
    dispatch(api.endpoints.markNotificationRead.initiate({ notificationId: id }, { track: false }));
  };
}

/** `pending` needs another attempt; `unavailable` means that the server has no push gateway. */
export type PushStatus = 'pending' | 'registered' | 'unavailable';

/** Attaches this phone's push token to the session. */
export function registerPushToken(): AppThunk<Promise<PushStatus>> {
  return async (dispatch, _getState, { notifications }) => {
    const { getPushSettings, registerPushToken: registerToken } = api.endpoints;
    const { data: settings } = await dispatch(
      getPushSettings.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    if (!settings) return 'pending';
    if (!settings.isPushAvailable) return 'unavailable';

    const registerPushTokenRequest = await notifications.getPushToken();
    const { error } = await dispatch(
      registerToken.initiate({ registerPushTokenRequest }, { track: false }),
    );
    return error ? 'pending' : 'registered';
  };
}

/**
 * Clears the tray and invalidates the push token if nobody is signed in. The server drops the token
 * too, but it does not learn of a sign-out that happens offline.
 */
export function clearDeviceIfSignedOut(): AppThunk<void> {
  return (_dispatch, getState, { notifications, crashReports }) => {
    if (selectUser(getState())) return;
    notifications.dismissAll().catch(crashReports.captureError);
    // This rejects on an Android build without Firebase, which has no token to invalidate.
    notifications.deletePushToken().catch(() => {});
  };
}
