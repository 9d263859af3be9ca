import { act, render } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { AppNavigation } from '@/app/navigation/AppNavigation';
import { features as appFeatures } from '@/app/navigation/features';
import { createRouteTable } from '@/app/navigation/routeTable';
import type { RegisteredFeature } from '@/app/navigation/types';

import { createTestContext, type TestOptions } from './createTestContext';

/** Renders the app's navigation with `features`, for a test that crosses screens. */
export function renderApp({
  features = appFeatures,
  ...options
}: TestOptions & { features?: RegisteredFeature[] } = {}) {
  // The tab navigator sets state from a timer. `findBy` and `waitFor` advance fake timers in `act`.
  jest.useFakeTimers();
  const context = createTestContext(options);
  const { store, device } = context;

  render(
    <AppProviders store={store} device={device} routeTable={createRouteTable(features)}>
      <AppNavigation />
    </AppProviders>,
  );

  function openLink(url: string) {
    const [listener] = jest.mocked(device.links.subscribe).mock.calls[0];
    act(() => listener(url));
  }

  return { ...context, openLink };
}
