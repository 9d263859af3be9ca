import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotice, RegisterPushTokenRequest } from '@/api/generated';
import { lightColors } from '@/constants/colors';
import { escapeHtml } from '@/utils/html';

export type NotificationTap = Pick<LocalNotice, 'id' | 'linkPath'>;

export interface NotificationService {
  /** Creates the Android channels that notices and pushes name. */
  createChannels: () => Promise<void>;
  showNotice: (notice: LocalNotice) => Promise<void>;
  getPushToken: () => Promise<RegisterPushTokenRequest>;
  /** Invalidates the push token. */
  deletePushToken: () => Promise<void>;
  /** Removes every notice and push from the notification tray. */
  dismissAll: () => Promise<void>;
  /**
   * Calls `listener` with the tap that launched the app and with each later one. Returns the
   * unsubscribe function.
   */
  subscribeToTaps: (listener: (tap: NotificationTap) => void) => () => void;
}

// The system shows these names beside a notification, so neither mentions jobs.
const channels = [
  { id: 'messages', name: 'Messages' },
  { id: 'updates', name: 'Updates' },
];

// A notifee channel is silent by default, and Android keeps the settings that it was created with.
const alertSettings = { importance: AndroidImportance.HIGH, sound: 'default' };

let tapListener: ((tap: NotificationTap) => void) | undefined;
let pendingTap: NotificationTap | undefined;
let lastTapId: string | undefined;

function emitTap({ id, linkPath }: Record<string, unknown> = {}) {
  // A launch tap can arrive both as an event and as the initial notification.
  if (typeof id !== 'string' || typeof linkPath !== 'string' || id === lastTapId) return;
  lastTapId = id;
  if (tapListener) tapListener({ id, linkPath });
  else pendingTap = { id, linkPath };
}

async function handleNoticeEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) emitTap(detail.notification?.data);
}

function handlePushResponse(response: ExpoNotifications.NotificationResponse | null) {
  emitTap(response?.notification.request.content.data ?? undefined);
}

/**
 * Starts collecting taps. notifee requires its background handler before the app is registered.
 * Without a notification handler, expo-notifications hides a push while the app is in the
 * foreground, where the local notice replaces it.
 */
export async function startTapListeners(): Promise<void> {
  notifee.onBackgroundEvent(handleNoticeEvent);
  notifee.onForegroundEvent(handleNoticeEvent);
  ExpoNotifications.addNotificationResponseReceivedListener(handlePushResponse);
  handlePushResponse(ExpoNotifications.getLastNotificationResponse());
  emitTap((await notifee.getInitialNotification())?.notification.data);
}

export const notifications: NotificationService = {
  createChannels: () =>
    notifee.createChannels(channels.map((channel) => ({ ...channel, ...alertSettings }))),
  async showNotice({ id, title, body, linkPath, channelId }) {
    await notifee.displayNotification({
      id,
      // Android renders both texts as HTML.
      title: Platform.OS === 'android' ? escapeHtml(title) : title,
      body: Platform.OS === 'android' ? escapeHtml(body) : body,
      data: { id, linkPath },
      android: {
        channelId,
        smallIcon: 'notification_icon',
        color: lightColors.primary,
        pressAction: { id: 'default' },
        // Before Android 8, a notice has no channel to take these from.
        ...alertSettings,
      },
      ios: { sound: 'default' },
    });
  },
  async getPushToken() {
    const { data } = await ExpoNotifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: data };
  },
  deletePushToken: () => ExpoNotifications.unregisterForNotificationsAsync(),
  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
  subscribeToTaps(listener) {
    tapListener = listener;
    if (pendingTap) listener(pendingTap);
    pendingTap = undefined;
    return () => {
      tapListener = undefined;
    };
  },
};
