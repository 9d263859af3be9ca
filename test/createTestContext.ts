import { act } from '@testing-library/react-native';

import { baseApi } from '@/api/baseApi';
import type { CurrentUser } from '@/api/generated';
import { networkChanged } from '@/store/connectivitySlice';
import { createAppStore } from '@/store/createAppStore';
import { signedIn } from '@/store/sessionSlice';

import { buildCallRoom } from './builders/call';
import { buildOwnProfile } from './builders/profile';
import { buildDriver } from './builders/user';
import { createTestDevice, type DeviceOverrides } from './device/createTestDevice';
import { type Handlers, mockApi } from './mockApi';
import { addCleanup } from './resetState';

export interface TestOptions {
  /** Defaults to an onboarded driver. Null is signed out. */
  user?: CurrentUser | null;
  handlers?: Handlers;
  isOffline?: boolean;
  device?: DeviceOverrides;
}

/** Returns a real store, connected to an in-memory API and to device stand-ins. */
export function createTestContext(options: TestOptions = {}) {
  const { user = buildDriver(), handlers, isOffline = false } = options;
  const api = mockApi({
    'GET /healthz': {},
    'GET /conversations': { items: [] },
    'GET /me/inbox': { unreadCount: 0, requestCount: 0 },
    'GET /me': () => store.getState().session.user,
    'GET /me/profile': buildOwnProfile(),
    'GET /streams': { items: [] },
    'GET /traffic-rooms/:cityId': buildCallRoom(),
    'POST /auth/signout': null,
    'GET /notifications/unread-count': { unreadCount: 0 },
    'GET /me/push-settings': { disabledCategories: [], isPushAvailable: false },
    ...handlers,
  });
  const device = createTestDevice(options.device);
  const store = createAppStore(device);
  addCleanup(() => {
    // These stop the health check and the cache's timers.
    store.dispatch(networkChanged(false));
    store.dispatch(baseApi.util.resetApiState());
  });

  function setOffline(value: boolean) {
    api.setOffline(value);
    act(() => void store.dispatch(networkChanged(!value)));
  }

  if (user) store.dispatch(signedIn({ token: 'test-token', user }));
  if (isOffline) setOffline(true);
  return { api, device, store, setOffline };
}
