import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/renderScreen';

import { SettingsScreen } from './SettingsScreen';

it('changes the theme', async () => {
  const { store } = renderScreen(SettingsScreen);

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(store.getState().preferences.theme).toBe('dark');
});

it.each([
  ['Terms of use', 'https://highbeam.test/terms'],
  ['Privacy policy', 'https://highbeam.test/privacy'],
])('opens %s', async (name, expectedUrl) => {
  const { device } = renderScreen(SettingsScreen);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});
