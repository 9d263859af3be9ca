import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { installMemorySocket } from './MemorySocket';
import { setWindow } from './setWindow';

const cleanups: (() => void)[] = [];

/** Runs `cleanup` when the current test has ended and its components have unmounted. */
export function addCleanup(cleanup: () => void) {
  cleanups.push(cleanup);
}

beforeEach(async () => {
  // Until a test calls startRealtimeServer, the app's socket stays in the connecting state.
  installMemorySocket();
  setWindow();
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

afterEach(() => {
  for (const cleanup of cleanups.splice(0)) cleanup();
  jest.useRealTimers();
});
