import { createContext, useContext } from 'react';

import type { DeviceServices } from './DeviceServices';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext provider');
  return device;
}
