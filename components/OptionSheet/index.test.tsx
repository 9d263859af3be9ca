import { fireEvent, render, screen } from '@testing-library/react-native';

import { OptionSheet } from '.';

const options = [
  { value: 'CI', label: 'Côte d’Ivoire' },
  { value: 'GB', label: 'United Kingdom' },
];
const handlers = { onChange: jest.fn(), onClose: jest.fn() };

function renderSheet(props) {
  render(<OptionSheet isOpen title="Country" options={options} {...handlers} {...props} />);
}

it('reports a single choice and closes', () => {
  renderSheet({ value: 'CI' });

  fireEvent.press(screen.getByRole('radio', { name: 'United Kingdom', checked: false }));

  expect(handlers.onChange).toHaveBeenCalledWith('GB');
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

it.each([
  [['CI'], ['CI', 'GB']],
  [['CI', 'GB'], ['CI']],
])('toggles a multiple choice from %j to %j and stays open', (value, expected) => {
  renderSheet({ isMultiple: true, value });

  fireEvent.press(screen.getByRole('checkbox', { name: 'United Kingdom' }));

  expect(handlers.onChange).toHaveBeenCalledWith(expected);
  expect(handlers.onClose).not.toHaveBeenCalled();
});

it('searches without regard to case, accents, apostrophes or spacing', () => {
  renderSheet({ searchPlaceholder: 'Search' });

  fireEvent.changeText(screen.getByLabelText('Search'), " COTE  d'iv ");

  expect(screen.getByText('Côte d’Ivoire')).toBeOnTheScreen();
  expect(screen.queryByText('United Kingdom')).toBeNull();
});
