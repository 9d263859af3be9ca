import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { MAX_ICON_FONT_SCALE } from '@/constants/textStyles';
import { renderScreen } from '@/test/renderScreen';

import { Button } from '.';

async function pressButton(props, options = {}) {
  const onPress = jest.fn();
  await renderScreen(() => <Button label="Apply" onPress={onPress} {...props} />, options);
  fireEvent.press(await screen.findByRole('button', { name: 'Apply' }));
  return onPress;
}

it.each([
  [undefined, MAX_ICON_FONT_SCALE],
  [1.2, 1.2],
])('with maxFontSizeMultiplier %s, lets the icon grow to %d', (limit, expectedLimit) => {
  render(<Button label="Apply" icon="plus" maxFontSizeMultiplier={limit} onPress={jest.fn()} />);

  expect(screen.UNSAFE_getByType(MaterialCommunityIcons).props).toMatchObject({
    allowFontScaling: true,
    maxFontSizeMultiplier: expectedLimit,
  });
});

it('calls onPress', async () => {
  expect(await pressButton({ requiresConnection: true })).toHaveBeenCalledTimes(1);
});

it.each(['isLoading', 'isDisabled'])('ignores a press when %s is set', async (propName) => {
  expect(await pressButton({ [propName]: true })).not.toHaveBeenCalled();
});

it('is disabled with a notice when it requires a connection and is offline', async () => {
  const onPress = await pressButton({ requiresConnection: true }, { isOffline: true });

  expect(onPress).not.toHaveBeenCalled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it('stays enabled offline when it requires no connection', async () => {
  expect(await pressButton({}, { isOffline: true })).toHaveBeenCalledTimes(1);
});
