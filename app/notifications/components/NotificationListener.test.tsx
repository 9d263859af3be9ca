import { act, screen, waitFor } from '@testing-library/react-native';

import { useBackgroundConnection } from '@/api/realtime';
import { selectPendingLink } from '@/app/navigation/pendingLinkSlice';
import * as foreground from '@/hooks/useIsInForeground';
import { signedOut } from '@/store/sessionSlice';
import { buildNotice } from '@/test/builders/notification';
import { startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';

import { NotificationBell } from './NotificationBell';
import { NotificationListener } from './NotificationListener';

function BellWithListener() {
  useBackgroundConnection();
  return (
    <>
      <NotificationBell />
      <NotificationListener />
    </>
  );
}

it('updates the bell and shows a notice when a notification arrives', async () => {
  const server = startRealtimeServer();
  const { api, device } = renderScreen(BellWithListener);
  await server.waitForConnection();

  api.setHandlers({ 'GET /notifications/unread-count': { unreadCount: 2 } });
  server.emit('inbox:changed', { notice: buildNotice() });

  expect(await screen.findByRole('button', { name: /Notifications.*2/ })).toBeVisible();
  expect(device.notifications.showNotice).toHaveBeenCalledWith(buildNotice());
});

it.each([
  ['leaves the notice to the push', true, 0],
  ['shows the notice if there is no push', false, 1],
])('in the background, %s', async (_title, isPushAvailable, expectedNoticeCount) => {
  jest.spyOn(foreground, 'useIsInForeground').mockReturnValue(false);
  const server = startRealtimeServer();
  const { api, device } = renderScreen(BellWithListener, {
    handlers: {
      'GET /me/push-settings': { disabledCategories: [], isPushAvailable },
      'PUT /me/push-token': null,
    },
  });
  await server.waitForConnection();
  await waitFor(() =>
    expect(api.getRequests('PUT /me/push-token')).toHaveLength(Number(isPushAvailable)),
  );

  api.setHandlers({ 'GET /notifications/unread-count': { unreadCount: 2 } });
  server.emit('inbox:changed', { notice: buildNotice() });
  await screen.findByRole('button', { name: /Notifications.*2/ });

  expect(device.notifications.showNotice).toHaveBeenCalledTimes(expectedNoticeCount);
});

it('registers the push token without asking for permission', async () => {
  startRealtimeServer();
  const { api, device } = renderScreen(NotificationListener, {
    handlers: {
      'GET /me/push-settings': { disabledCategories: [], isPushAvailable: true },
      'PUT /me/push-token': null,
    },
  });

  await waitFor(() => expect(api.getRequests('PUT /me/push-token')).toHaveLength(1));

  expect(api.getRequests('PUT /me/push-token')[0].body).toMatchObject({ token: 'push-token' });
  expect(device.permissions.request).not.toHaveBeenCalled();
});

it('opens the link of a tapped notification and marks it as read', async () => {
  const { api, device, store } = renderScreen(NotificationListener, {
    handlers: { 'POST /notifications/:id/read': null },
  });
  const [emitTap] = jest.mocked(device.notifications.subscribeToTaps).mock.calls[0];

  await act(async () => emitTap({ id: 'notification-1', linkPath: '/j/job-1' }));

  expect(selectPendingLink(store.getState()).path).toBe('/j/job-1');
  expect(api.getRequests('POST /notifications/notification-1/read')).toHaveLength(1);
});

it.each([
  ['clears the tray and the token after sign-out', true, 1],
  ['keeps the tray and the token when the app closes', false, 0],
])('%s', async (_title, isSignedOut, expectedCallCount) => {
  const { device, store, unmount } = renderScreen(NotificationListener);

  await act(async () => void (isSignedOut && store.dispatch(signedOut())));
  unmount();

  expect(device.notifications.dismissAll).toHaveBeenCalledTimes(expectedCallCount);
  expect(device.notifications.deletePushToken).toHaveBeenCalledTimes(expectedCallCount);
});
