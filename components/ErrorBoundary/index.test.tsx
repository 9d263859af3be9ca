import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '.';

const error = new Error('render failed');

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Child = jest.fn(() => {
    throw error;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { onError, Child };
}

it('reports a render error', () => {
  expect(renderFailingChild().onError).toHaveBeenCalledWith(error);
});

it('mounts the children again on Retry', () => {
  renderFailingChild().Child.mockImplementation(() => <Text>Feed</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Feed')).toBeOnTheScreen();
});
