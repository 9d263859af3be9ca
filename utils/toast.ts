import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 5000;

export function notifySuccess(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: SUCCESS_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(NotificationFeedbackType.Success);
}

/** Shows nothing for an empty `message`, which `getErrorMessage` returns for a cancelled request. */
export function notifyError(message: string): void {
  if (message === '') return;
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(NotificationFeedbackType.Error);
}
