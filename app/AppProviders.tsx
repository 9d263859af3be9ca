import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { RealtimeProvider } from '@/api/realtime';
import { DeviceContext, useDevice } from '@/device/DeviceContext';
import type { DeviceServices } from '@/device/DeviceServices';
import { ThemeProvider } from '@/hooks/useTheme';
import type { AppStore } from '@/store/createAppStore';
import { useAppSelector } from '@/store/hooks';
import { selectTheme } from '@/store/preferencesSlice';

import { type RouteTable, RouteTableContext } from './navigation/routeTable';

type AppProvidersProps = {
  store: AppStore;
  device: DeviceServices;
  routeTable: RouteTable;
  children: ReactNode;
};

function PreferredThemeProvider({ children }: { children: ReactNode }) {
  const { appearance } = useDevice();
  const preference = useAppSelector(selectTheme);
  useEffect(() => appearance.setTheme(preference), [appearance, preference]);

  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}

/** The contexts above navigation, shared by the app and its tests. */
export function AppProviders({ store, device, routeTable, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <DeviceContext value={device}>
        <StoreProvider store={store}>
          <RouteTableContext value={routeTable}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PreferredThemeProvider>
                  <RealtimeProvider>{children}</RealtimeProvider>
                </PreferredThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </RouteTableContext>
        </StoreProvider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
