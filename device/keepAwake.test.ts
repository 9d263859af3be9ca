import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('holds and releases the screen by tag', async () => {
  await keepAwake.activate('call');
  await keepAwake.deactivate('call');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('call');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('call');
});
