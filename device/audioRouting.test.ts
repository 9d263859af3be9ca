import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { audioRouting } from './audioRouting';

jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

it('starts on the loudspeaker, even if Bluetooth is refused', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  await audioRouting.start();

  expect(request.mock.calls).toEqual(
    Platform.select({ android: [['android.permission.BLUETOOTH_CONNECT']], ios: [] }),
  );
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

it.each([
  ['automatic', null],
  ['speaker', true],
  ['earpiece', false],
])('selects the %s route', (route, expectedFlag) => {
  audioRouting.selectRoute(route);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(expectedFlag);
});

it('gives the audio back', () => {
  audioRouting.stop();

  expect(InCallManager.stop).toHaveBeenCalled();
});
