import { useCallback, useEffect, useRef } from 'react';

import { api } from '@/api/generated';
import { useConnectedEffect, useRealtimeEvent } from '@/api/realtime';
import { useDevice } from '@/device/DeviceContext';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useAppDispatch } from '@/store/hooks';

import {
  clearDeviceIfSignedOut,
  openNotification,
  registerPushToken,
  type PushStatus,
} from '../actions';

/** Connects the inbox to the socket and to the phone's notification tray. */
export function NotificationListener() {
  const dispatch = useAppDispatch();
  const { notifications, crashReports } = useDevice();
  const isInForeground = useIsInForeground();
  const pushStatusRef = useRef<PushStatus>('pending');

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
    // The socket can stay open in the background, where the system shows the push as well.
    const isShownAsPush = !isInForeground && pushStatusRef.current === 'registered';
    if (notice && !isShownAsPush) notifications.showNotice(notice).catch(crashReports.captureError);
  });

  useConnectedEffect(
    useCallback(() => {
      dispatch(api.util.invalidateTags(['Notification']));
      if (pushStatusRef.current !== 'pending') return;
      dispatch(registerPushToken()).then((status) => {
        pushStatusRef.current = status;
      }, crashReports.captureError);
    }, [crashReports, dispatch]),
  );

  return null;
}
