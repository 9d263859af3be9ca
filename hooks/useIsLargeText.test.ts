import { renderHook } from '@testing-library/react-native';

import { setWindow } from '@/test/setWindow';

import { useIsLargeText } from './useIsLargeText';

it.each([
  [320, 1, false],
  [390, 1.3, false],
  [320, 1.3, true],
  [390, 2, true],
  [820, 2, false],
])('returns for width %d and fontScale %d: %s', (width, fontScale, expected) => {
  setWindow({ width, fontScale });

  expect(renderHook(useIsLargeText).result.current).toBe(expected);
});
