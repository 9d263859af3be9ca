import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { AppState, Platform, type NativeEventSubscription } from 'react-native';

import { escapeHtml } from '@/utils/html';

import { crashReports } from './crashReports';

export interface BackgroundAudioService {
  /** Keeps the microphone working with the screen locked. Android shows `title` in a notification. */
  start: (title: string) => Promise<void>;
  stop: () => Promise<void>;
}

// iOS needs only the `audio` background mode in app.config.ts.
const needsForegroundService = Platform.OS === 'android';

let finishServiceTask: (() => void) | undefined;
let foregroundSubscription: NativeEventSubscription | undefined;

async function startService(title: string): Promise<void> {
  // JavaScript timers keep running in the background until this task settles.
  const serviceTask = new Promise<void>((resolve) => (finishServiceTask = resolve));
  notifee.registerForegroundService(() => serviceTask);
  const channelId = await notifee.createChannel({
    id: 'ongoing-call',
    name: 'Ongoing calls',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'ongoing-call',
    title: 'Call in progress',
    // Notifee reads the text as HTML.
    body: escapeHtml(title),
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      ongoing: true,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    },
  });
}

function startServiceOnForeground(title: string): void {
  foregroundSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    foregroundSubscription?.remove();
    startService(title).catch(crashReports.captureError);
  });
}

export const backgroundAudio: BackgroundAudioService = {
  async start(title) {
    if (!needsForegroundService) return;
    // Android refuses a microphone service from the background, and notifee's service does not catch
    // the exception. A slow join can end there.
    if (AppState.currentState === 'background') startServiceOnForeground(title);
    else await startService(title);
  },
  async stop() {
    if (!needsForegroundService) return;
    foregroundSubscription?.remove();
    finishServiceTask?.();
    await notifee.stopForegroundService();
  },
};
