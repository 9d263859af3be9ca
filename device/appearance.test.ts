import { Appearance } from 'react-native';

import { appearance } from './appearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the theme %s as the color scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setTheme(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
