import { getScrollDistance } from './getScrollDistance';

const viewport = { y: 100, height: 400 };

it.each([
  ['is in view', { y: 200, height: 100 }, 0],
  ['is partly behind the footer', { y: 450, height: 100 }, 90],
  ['is above the viewport', { y: -200, height: 100 }, -340],
  ['fits only without the full margin', { y: 300, height: 380 }, 190],
  ['is taller than the viewport', { y: 100, height: 500 }, 100],
])('returns the distance for a field that %s', (_, field, expectedDistance) => {
  expect(getScrollDistance(field, viewport)).toBe(expectedDistance);
});
