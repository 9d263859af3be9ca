import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

function createCountdown(seconds: number) {
  return { endTime: Date.now() + seconds * 1000, remainingSeconds: seconds };
}

/** Counts down by the clock, so that time spent in the mail app counts too. */
export function useCountdown(initialSeconds: number) {
  const [{ endTime, remainingSeconds }, setCountdown] = useState(() =>
    createCountdown(initialSeconds),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => {
      const seconds = Math.max(0, Math.round((endTime - Date.now()) / 1000));
      setCountdown({ endTime, remainingSeconds: seconds });
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [endTime, isRunning]);

  return {
    remainingSeconds,
    restartCountdown: (seconds: number) => setCountdown(createCountdown(seconds)),
  };
}
