import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useWrappableEmail } from './useWrappableEmail';

it.each([
  [1, 'amara@example.com'],
  [2, 'amara\u200b@example\u200b.com'],
])('returns for fontScale %d: %s', (fontScale, expected) => {
  Dimensions.set({ window: { width: 390, height: 800, scale: 2, fontScale } });

  expect(renderHook(() => useWrappableEmail('amara@example.com')).result.current).toBe(expected);
});
