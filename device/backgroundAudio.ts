import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

export interface BackgroundAudioService {
  /** Keeps the microphone working with the screen locked. Android shows `title` in a notification. */
  start: (title: string) => Promise<void>;
  stop: () => Promise<void>;
}

// iOS needs only the `audio` background mode in app.config.ts.
const needsForegroundService = Platform.OS === 'android';

let finishServiceTask: (() => void) | undefined;

export const backgroundAudio: BackgroundAudioService = {
  async start(title) {
    if (!needsForegroundService) return;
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
      body: title.replace(/&/g, '&amp;').replace(/</g, '&lt;'),
      android: {
        channelId,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
        ongoing: true,
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
      },
    });
  },
  async stop() {
    if (!needsForegroundService) return;
    finishServiceTask?.();
    await notifee.stopForegroundService();
  },
};
