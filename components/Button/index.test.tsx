import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/renderScreen';

import { Button } from '.';

async function pressButton(props, options = {}) {
  const onPress = jest.fn();
  await renderScreen(() => <Button label="Apply" onPress={onPress} {...props} />, options);
  fireEvent.press(await screen.findByRole('button', { name: 'Apply' }));
  return onPress;
}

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
