import fc from 'fast-check';

import { getReconnectDelay } from './backoff';

it('doubles the delay with each retry', () => {
  expect([0, 1, 2].map((retryCount) => getReconnectDelay(retryCount, 1))).toEqual([
    500, 1000, 2000,
  ]);
});

it('spreads delays over the upper half of the ceiling', () => {
  expect([0, 0.5, 1].map((jitter) => getReconnectDelay(1, jitter))).toEqual([500, 750, 1000]);
});

it('stays between 250 ms and 20 s', () => {
  fc.assert(
    fc.property(fc.nat(), fc.double({ min: 0, max: 1, noNaN: true }), (retryCount, jitter) => {
      const delay = getReconnectDelay(retryCount, jitter);
      expect(delay).toBeGreaterThanOrEqual(250);
      expect(delay).toBeLessThanOrEqual(20_000);
    }),
    { seed: 1 },
  );
});
