import { Platform } from 'react-native';

import { buildNotice } from '@/test/builders/notification';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannels: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
}));

const tap = { id: 'notification-1', linkPath: '/j/1' };
const pushResponse = { notification: { request: { content: { data: tap } } } };

/** The module keeps the launch tap, so each test loads its own copy. */
function loadModules() {
  jest.resetModules();
  return {
    notifee: jest.requireMock('@notifee/react-native').default,
    expo: jest.requireMock('expo-notifications'),
    ...jest.requireActual('./notifications'),
  };
}

it('keeps the push that launched the app for the first subscriber only', async () => {
  const { expo, notifications, startTapListeners } = loadModules();
  const listener = jest.fn();
  expo.getLastNotificationResponse.mockReturnValue(pushResponse);
  await startTapListeners();

  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[tap]]);
});

it('emits a launch notice once when it also arrives as an event', async () => {
  const { notifee, notifications, startTapListeners } = loadModules();
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: tap } });
  await startTapListeners();
  notifications.subscribeToTaps(listener);

  notifee.onBackgroundEvent.mock.calls[0][0]({ type: 1, detail: { notification: { data: tap } } });

  expect(listener.mock.calls).toEqual([[tap]]);
});

it('emits later taps, and ignores dismissals and notices without a link', async () => {
  const { expo, notifee, notifications, startTapListeners } = loadModules();
  const listener = jest.fn();
  await startTapListeners();
  notifications.subscribeToTaps(listener);
  const [emitEvent] = notifee.onForegroundEvent.mock.calls[0];

  emitEvent({ type: 0, detail: { notification: { data: { id: 'other', linkPath: '/j/2' } } } });
  emitEvent({ type: 1, detail: { notification: {} } });
  expo.addNotificationResponseReceivedListener.mock.calls[0][0](pushResponse);

  expect(listener.mock.calls).toEqual([[tap]]);
});

it("keeps users' text literal in a notice", async () => {
  const { notifee, notifications } = loadModules();

  await notifications.showNotice(buildNotice({ ...tap, body: '<b>M&S' }));

  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    body: Platform.OS === 'android' ? '&lt;b>M&amp;S' : '<b>M&S',
    data: tap,
    android: { channelId: 'updates' },
  });
});

it('creates each channel with a sound', async () => {
  const { notifee, notifications } = loadModules();

  await notifications.createChannels();

  expect(notifee.createChannels.mock.calls[0][0]).toMatchObject([
    { id: 'messages', sound: 'default' },
    { id: 'updates', sound: 'default' },
  ]);
});

it('returns the device token with its platform', async () => {
  const token = await loadModules().notifications.getPushToken();

  expect(token).toEqual({ platform: Platform.OS, token: 'device-token' });
});
