import { renderHook } from '@testing-library/react-native';

import { setWindow } from '@/test/setWindow';

import { useColumnCount } from './useColumnCount';

it.each([
  [['Connected', 'Requests 12', 'Sent'], 320, 1, 3],
  [['All', 'Open', 'Drafts', 'Closed'], 320, 1, 4],
  [['Jobs', 'Alerts'], 320, 2, 2],
  [['All', 'Open', 'Drafts', 'Closed'], 390, 2, 2],
  [['Connected', 'Requests 12', 'Sent'], 390, 2, 1],
])('lays out %j at width %d and fontScale %d in %d columns', (labels, width, fontScale, count) => {
  setWindow({ width, fontScale });

  expect(renderHook(() => useColumnCount(labels)).result.current).toBe(count);
});
