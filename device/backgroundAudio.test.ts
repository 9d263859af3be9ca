import notifee from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import { backgroundAudio } from './backgroundAudio';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_MICROPHONE: 128 },
  AndroidImportance: { LOW: 2 },
  default: {
    registerForegroundService: jest.fn(),
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

jest.mock('./crashReports', () => ({ crashReports: { captureError: jest.fn() } }));

const serviceCount = Platform.select({ android: 1, ios: 0 });

beforeEach(() => jest.clearAllMocks());

it('runs a microphone service on Android only, and shows its title as text', async () => {
  await backgroundAudio.start('<b>M&S</b>');

  expect(notifee.displayNotification.mock.calls.flat()).toMatchObject(
    Array(serviceCount).fill({
      body: '&lt;b>M&amp;S&lt;/b>',
      android: { asForegroundService: true, foregroundServiceTypes: [128] },
    }),
  );
});

it('finishes the service task when it stops', async () => {
  await backgroundAudio.start('Leeds traffic room');
  const tasks = notifee.registerForegroundService.mock.calls.map(([runTask]) => runTask());

  await backgroundAudio.stop();

  expect(await Promise.all(tasks)).toHaveLength(serviceCount);
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(serviceCount);
});

describe('in the background', () => {
  const listeners = new Set();

  async function enterForeground() {
    listeners.forEach((listener) => listener('active'));
    await new Promise(setImmediate);
  }

  beforeEach(() => {
    AppState.currentState = 'background';
    AppState.addEventListener.mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  it('starts the service once the app returns to the foreground', async () => {
    await backgroundAudio.start('Leeds traffic room');
    expect(notifee.displayNotification).not.toHaveBeenCalled();

    await enterForeground();

    expect(notifee.displayNotification).toHaveBeenCalledTimes(serviceCount);
  });

  it('starts no service for a call that has ended meanwhile', async () => {
    await backgroundAudio.start('Leeds traffic room');
    await backgroundAudio.stop();

    await enterForeground();

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
