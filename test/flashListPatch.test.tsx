import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

// Covers patches/@shopify+flash-list. Every other test replaces FlashList with a FlatList.
jest.unmock('@shopify/flash-list');

// The library's jestSetup.js mocks this module too, but takes FlashList from an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureLayout = () => ({ x: 0, y: 0, width: 400, height: 400 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureLayout,
    measureFirstChildLayout: measureLayout,
    measureItemLayout: measureLayout,
  };
});

function Cell({ index, ...props }) {
  return <View testID={`cell-${index}`} {...props} />;
}

function List({ items }) {
  return <FlashList data={items} renderItem={() => null} CellRendererComponent={Cell} />;
}

it('ignores the layout event of an item that the list has dropped', () => {
  jest.useFakeTimers();
  render(<List items={['first', 'second']} />);
  const { onLayout } = screen.getByTestId('cell-1').props;

  screen.rerender(<List items={['first']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
});
