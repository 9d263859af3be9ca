import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 200;

/** A response's server time, and the phone's time when it arrived. */
export type ClockSample = { serverTime: string; receiveTime: number };

/** Counts down to `startsAt` on the server's clock. Returns undefined without a start time. */
export function useSecondsUntilStart(startsAt: string | undefined, clock: ClockSample | undefined) {
  const deadline =
    startsAt && clock
      ? clock.receiveTime + Date.parse(startsAt) - Date.parse(clock.serverTime)
      : undefined;

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      if (deadline === undefined) return () => {};
      const intervalId = setInterval(() => {
        if (Date.now() >= deadline) clearInterval(intervalId);
        onTick();
      }, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [deadline],
  );

  return useSyncExternalStore(subscribeToTicks, () =>
    deadline === undefined ? undefined : Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}
