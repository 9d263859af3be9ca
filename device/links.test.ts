import * as Linking from 'expo-linking';

import { links } from './links';

jest.mock('expo-linking', () => ({
  getLinkingURL: () => 'highbeam://jobs',
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
  openURL: jest.fn(),
}));

it('emits the launch URL and later URLs', () => {
  const listener = jest.fn();

  links.subscribe(listener);
  Linking.addEventListener.mock.calls[0][1]({ url: 'highbeam://groups' });

  expect(listener.mock.calls).toEqual([['highbeam://jobs'], ['highbeam://groups']]);
});

it('clears the launch URL, so that it opens only once', () => {
  links.subscribe(jest.fn());

  expect(Linking.clearInitialURL).toHaveBeenCalledTimes(1);
});

it('opens a URL', async () => {
  await links.openUrl('https://highbeam.test/terms');

  expect(Linking.openURL).toHaveBeenCalledWith('https://highbeam.test/terms');
});
