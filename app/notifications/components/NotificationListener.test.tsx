import { act, screen, waitFor } from '@testing-library/react-native';

import { selectPendingLink } from '@/app/navigation/pendingLinkSlice';
import { signedOut } from '@/store/sessionSlice';
import { buildNotice } from '@/test/builders/notification';
import { startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';

import { NotificationBell } from './NotificationBell';
import { NotificationListener } from './NotificationListener';

function BellWithListener() {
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
