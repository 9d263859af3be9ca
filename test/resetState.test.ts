import { AppState, Dimensions } from 'react-native';

import { setWindow } from './setWindow';

// Each case changes the state that the other one asserts.
it.each(['first', 'second'])('starts the %s test in the default window and the foreground', () => {
  const state = { width: Dimensions.get('window').width, appState: AppState.currentState };
  setWindow({ width: 320 });
  AppState.currentState = 'background';

  expect(state).toEqual({ width: 750, appState: 'active' });
});
