import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '@/test/renderScreen';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(props) {
  renderScreen(() => (
    <DatePicker title="Expiry" onConfirm={jest.fn()} onCancel={jest.fn()} {...props} />
  ));
  return Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }).mock
    .calls[0][0];
}

it('starts within the allowed range', () => {
  expect(renderPicker({ minimumDate: '2099-05-01' }).value).toEqual(new Date(2099, 4, 1));
});

it('confirms the local calendar date', () => {
  const onConfirm = jest.fn();
  const { onValueChange } = renderPicker({ onConfirm });

  act(() => onValueChange({}, new Date(2030, 0, 31, 23, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2030-01-31');
});
