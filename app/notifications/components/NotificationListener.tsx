import { useCallback, useEffect, useRef } from 'react';

import { api } from '@/api/generated';
import { useConnectedEffect, useRealtimeEvent } from '@/api/realtime';
import { useDevice } from '@/device/DeviceContext';
import { useAppDispatch } from '@/store/hooks';

import { clearDeviceIfSignedOut, openNotification, registerPushToken } from '../actions';

/** Connects the inbox to the socket and to the phone's notification tray. */
export function NotificationListener() {
  const dispatch = useAppDispatch();
  const { notifications, crashReports } = useDevice();
  const isRegisteredRef = useRef(false);

  useEffect(() => {
    notifications.createChannels().catch(crashReports.captureError);
    const unsubscribe = notifications.subscribeToTaps((tap) => dispatch(openNotification(tap)));
    return () => {
      unsubscribe();
      dispatch(clearDeviceIfSignedOut());
    };
  }, [crashReports, dispatch, notifications]);

  useRealtimeEvent('inbox:changed', ({ notice }) => {
    dispatch(api.util.invalidateTags(['Notification']));
    if (notice) notifications.showNotice(notice).catch(crashReports.captureError);
  });

  useConnectedEffect(
    useCallback(() => {
      dispatch(api.util.invalidateTags(['Notification']));
      if (isRegisteredRef.current) return;
      dispatch(registerPushToken()).then((isRegistered) => {
        isRegisteredRef.current = isRegistered;
      }, crashReports.captureError);
    }, [crashReports, dispatch]),
  );

  return null;
}
