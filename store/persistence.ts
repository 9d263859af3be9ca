import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

/** Stores the reducer's state, which must be an object, as one AsyncStorage value under `key`. */
export function createPersistedReducer<State>(
  key: string,
  reducer: Reducer<State>,
  options?: Partial<PersistConfig<State>>,
): Reducer<State> {
  // On a timeout, redux-persist would overwrite the stored value with the initial state.
  const config = { key, storage: AsyncStorage, timeout: 0, ...options };
  // The cast hides redux-persist's own `_persist` field from selectors.
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
