import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { Sheet } from '.';

const onClose = jest.fn();

function createSheet(isOpen) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Share">
      <Text>Link</Text>
    </Sheet>
  );
}

function getDismissHandler() {
  return screen.UNSAFE_getByType(BottomSheetModal).props.onDismiss;
}

it('renders nothing while closed', () => {
  render(createSheet(false));

  expect(screen.toJSON()).toBeNull();
});

it('presents the modal when it opens', () => {
  const present = jest.spyOn(BottomSheetModal.prototype, 'present');
  render(createSheet(false));

  screen.rerender(createSheet(true));

  expect(present).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Share' })).toBeOnTheScreen();
});

it('consumes the hardware back press and calls onClose', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  render(createSheet(true));
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('calls onClose when the user swipes it away', () => {
  render(createSheet(true));

  getDismissHandler()();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('ignores the end of a closing animation after it has reopened', () => {
  render(createSheet(true));
  const handlePreviousDismiss = getDismissHandler();
  screen.rerender(createSheet(false));
  screen.rerender(createSheet(true));

  handlePreviousDismiss();

  expect(onClose).not.toHaveBeenCalled();
});
