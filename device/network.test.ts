import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %p as %p', (isConnected, expected) => {
  const listener = jest.fn();

  network.subscribe(listener);
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected, type: 'wifi' });

  expect(listener).toHaveBeenCalledWith(expected, 'wifi');
});

it("disables NetInfo's reachability requests", () => {
  network.subscribe(jest.fn());

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it('reads the network again on a return to the foreground', () => {
  network.subscribe(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
