import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { features } from '@/app/navigation/features';
import { createRouteTable } from '@/app/navigation/routeTable';

import { createTestContext, type TestOptions } from './createTestContext';

const Stack = createNativeStackNavigator();
const routeTable = createRouteTable(features);

function BlankScreen() {
  return null;
}

/**
 * Renders `component` on a stack above Home. Every other route is blank, so a test asserts the
 * destination with `navigation.getCurrentRoute()`.
 */
export function renderScreen(
  component: (props: never) => ReactNode,
  { params, ...options }: TestOptions & { params?: object } = {},
) {
  const context = createTestContext(options);
  const navigation = createNavigationContainerRef();
  const name = routeTable.screens.find((screen) => screen.component === component)?.name ?? 'Test';
  const routeNames = new Set(['Home', name, ...routeTable.screens.map((screen) => screen.name)]);

  const view = render(
    <AppProviders store={context.store} device={context.device} routeTable={routeTable}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Home' }, { name, params }] }}
      >
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {[...routeNames].map((routeName) => (
              <Stack.Screen
                key={routeName}
                name={routeName}
                component={routeName === name ? (component as ComponentType) : BlankScreen}
              />
            ))}
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...context, navigation, unmount: view.unmount };
}
