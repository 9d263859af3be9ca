import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestContext } from '@/test/createTestContext';

import { useImageSource } from './useImageSource';

function getSource(url) {
  const { store } = createTestContext();
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  return renderHook(useImageSource, { initialProps: url, wrapper }).result.current;
}

it('authorizes a server-relative URL', () => {
  expect(getSource('/media/1')).toEqual({
    uri: 'https://highbeam.test/media/1',
    headers: { Authorization: 'Bearer test-token' },
  });
});

it('sends no token to another host', () => {
  expect(getSource('https://games.test/icon.png')).toEqual({ uri: 'https://games.test/icon.png' });
});
