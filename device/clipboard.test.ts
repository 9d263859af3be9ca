import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('copies the text', async () => {
  await clipboard.copyText('link');

  expect(setStringAsync).toHaveBeenCalledWith('link');
});
