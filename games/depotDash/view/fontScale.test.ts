import { parseFontScales } from './fontScale';

it.each([
  ['#token=1&fontScale=1.3', 1.3, 1.3],
  ['#token=1&fontScale=3.1', 1.5, 2],
  ['#token=1&fontScale=0.85', 1, 1],
  ['#token=1&fontScale=large', 1, 1],
  ['#token=1', 1, 1],
])('reads %s as %d in the race and %d in an overlay', (fragment, race, overlay) => {
  expect(parseFontScales(fragment)).toEqual({ race, overlay });
});
