import { useDevice } from '@/device/DeviceContext';

/**
 * Returns a function that shows the system's permission prompt, unless the user has already
 * answered it. Call it once the user expects a reply: after an application, an alert or a job post.
 */
export function useNotificationPrompt(): () => void {
  const { permissions, crashReports } = useDevice();

  return () => void permissions.request('notifications').catch(crashReports.captureError);
}
