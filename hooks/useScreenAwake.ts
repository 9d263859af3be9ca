import { useEffect, useId } from 'react';

import { useDevice } from '@/device/DeviceContext';

/** Keeps the screen on while `isEnabled`. */
export function useScreenAwake(isEnabled = true): void {
  const { keepAwake, crashReports } = useDevice();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate(tag).catch(crashReports.captureError);
    return () => void keepAwake.deactivate(tag).catch(crashReports.captureError);
  }, [crashReports, isEnabled, keepAwake, tag]);
}
