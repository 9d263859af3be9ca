import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Toaster } from '@/components/Toaster';
import { fontAssets } from '@/constants/fontAssets';
import type { DeviceServices } from '@/device/DeviceServices';
import { useTheme } from '@/hooks/useTheme';
import { subscribeToDeviceState } from '@/store/connectivityLifecycle';
import { createAppStore, rehydrateStore } from '@/store/createAppStore';

import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import { features } from './navigation/features';
import { createRouteTable } from './navigation/routeTable';

const routeTable = createRouteTable(features);

function ThemedStatusBar() {
  const { isDark } = useTheme();
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

export function App({ device }: { device: DeviceServices }) {
  const [store] = useState(() => createAppStore(device));
  const [isRehydrated, setIsRehydrated] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    void rehydrateStore(store).then(() => setIsRehydrated(true));
    return store.dispatch(subscribeToDeviceState());
  }, [store]);

  // The native splash screen stays up until the first view renders.
  if (!isRehydrated || !(areFontsLoaded || fontError)) return null;

  return (
    <AppProviders store={store} device={device} routeTable={routeTable}>
      <ThemedStatusBar />
      <ErrorBoundary onError={device.crashReports.captureError}>
        <AppNavigation />
      </ErrorBoundary>
      <Toaster />
    </AppProviders>
  );
}
