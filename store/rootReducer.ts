import { combineSlices, type Reducer } from '@reduxjs/toolkit';

import { connectivitySlice } from './connectivitySlice';
import { persistedCacheReducer } from './persistedCache';
import { createPersistedReducer } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice, signedOut } from './sessionSlice';

export const rootReducer = combineSlices(connectivitySlice, {
  api: persistedCacheReducer,
  preferences: createPersistedReducer(preferencesSlice.name, preferencesSlice.reducer),
  session: createPersistedReducer(sessionSlice.name, sessionSlice.reducer, { whitelist: ['user'] }),
});

/**
 * Adds a feature's slice to the store and returns the selector of its state. Sign-out resets the
 * slice. Call it at module level, so that it runs before the store rehydrates.
 */
export function injectSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState: () => State },
  { isPersisted = false } = {},
): (rootState: object) => State {
  const reducer: Reducer<State> = (state, action) =>
    slice.reducer(signedOut.match(action) ? undefined : state, action);

  rootReducer.inject(
    {
      reducerPath: slice.name,
      reducer: isPersisted ? createPersistedReducer(slice.name, reducer) : reducer,
    },
    // Fast Refresh evaluates the calling module again.
    { overrideExisting: true },
  );

  const initialState = slice.getInitialState();
  return (rootState) => (rootState as Record<string, State>)[slice.name] ?? initialState;
}
