import { renderHook } from '@testing-library/react-native';

import { setWindow } from '@/test/setWindow';

import { useWrappableEmail } from './useWrappableEmail';

it.each([
  [1, 'amara@example.com'],
  [2, 'amara\u200b@example\u200b.com'],
])('returns for fontScale %d: %s', (fontScale, expected) => {
  setWindow({ width: 390, fontScale });

  expect(renderHook(() => useWrappableEmail('amara@example.com')).result.current).toBe(expected);
});
