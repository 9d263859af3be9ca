import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import type { PermissionService } from '@/device/permissions';

const capturePermissions = ['camera', 'microphone'] as const;

export type CapturePermission = (typeof capturePermissions)[number];

async function listDenied(getStatus: PermissionService['request']): Promise<CapturePermission[]> {
  const denied: CapturePermission[] = [];
  // Android shows one system prompt at a time.
  for (const name of capturePermissions) {
    if ((await getStatus(name)) !== 'granted') denied.push(name);
  }
  return denied;
}

/**
 * Asks for the camera and the microphone on mount, and reads them again after a visit to Settings.
 * Returns the denied ones, or `undefined` until the user has answered.
 */
export function useCapturePermissions(): CapturePermission[] | undefined {
  const { permissions } = useDevice();
  const [denied, setDenied] = useState<CapturePermission[]>();

  useEffect(() => {
    const request = listDenied(permissions.request).then(setDenied);
    const subscription = AppState.addEventListener('change', (state) => {
      // A system prompt also changes the app state, so the read waits for the last answer.
      if (state === 'active') {
        void request.then(() => listDenied(permissions.getStatus)).then(setDenied);
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  return denied;
}
