import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { Notice } from '@/components/Notice';
import { useDevice } from '@/device/DeviceContext';

/** Offers to turn notifications on while the phone blocks them. */
export function PermissionNotice() {
  const { permissions, crashReports } = useDevice();
  const [isBlocked, setIsBlocked] = useState(false);
  const [hasRequested, setHasRequested] = useState(false);

  useEffect(() => {
    function readStatus() {
      permissions
        .getStatus('notifications')
        .then((status) => setIsBlocked(status !== 'granted'), crashReports.captureError);
    }
    readStatus();
    const subscription = AppState.addEventListener('change', readStatus);
    return () => subscription.remove();
  }, [crashReports, permissions]);

  async function requestPermission() {
    setIsBlocked((await permissions.request('notifications')) !== 'granted');
    setHasRequested(true);
  }

  if (!isBlocked) return null;

  const resolveBlock = hasRequested ? permissions.openSettings : requestPermission;
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={
        hasRequested
          ? "Allow notifications for Highbeam in your phone's Settings."
          : 'Notifications are off on this phone.'
      }
      action={{
        label: hasRequested ? 'Open Settings' : 'Turn on',
        onPress: () => void resolveBlock().catch(crashReports.captureError),
      }}
    />
  );
}
