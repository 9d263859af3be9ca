import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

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
