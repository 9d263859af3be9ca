import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { baseApi } from '@/api/baseApi';
import type { DeviceServices } from '@/device/DeviceServices';

import { addConnectivityListeners } from './connectivityLifecycle';
import { rootReducer } from './rootReducer';
import { addSessionListeners, restoreSession } from './sessionLifecycle';
import { addRevocationListener } from './sessionRevocation';
import type { AppDispatch, RootState } from './types';

/** Creates the store. Thunks and listeners receive `device` as their extra argument. */
export function createAppStore(device: DeviceServices) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, DeviceServices>({
    extra: device,
    onError: device.crashReports.captureError,
  });
  addSessionListeners(listeners.startListening);
  addRevocationListener(listeners.startListening);
  addConnectivityListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: device },
        // Both development checks traverse the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    // The default batches on animation frames, which stop while the app is in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

/** Loads the persisted state and the session token, and starts persisting changes. */
export async function rehydrateStore(store: AppStore): Promise<void> {
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  await store.dispatch(restoreSession());
}
